/** Sayings whose words would otherwise be read one by one: "perdi a conta" names no account. */
export const IDIOMS = `(perdi|perdendo|perco|perder) (a conta|as contas|a nocao|o controle),
  (no|ao) (fim|final) das contas, afinal de contas, por conta (de|do|da|disso), [no|do] dia a dia,
  hoje em dia, um dia, (mais ou menos|por alto|por cima|por baixo), pelo menos, ao menos, pelo amor [de deus],
  meu deus [do ceu], nossa senhora, gracas a deus, em nome de jesus, (de|na|pra falar a) verdade,
  na (real|moral|boa|lata|pratica|brincadeira|ponta do lapis),
  de (novo|fato|boa|cabeca|uma vez|vez|repente|jeito nenhum|nada|qualquer forma),
  com (certeza|licenca|precisao|exatidao|urgencia|carinho|calma),
  por (acaso|curiosidade|enquanto|ai|aqui|exemplo|sinal|volta de|bondade|caridade), a gentileza de,
  (so|apenas) de curiosidade,
  sem (enrolacao|enrolar|rodeios|julgar|julgamento|do|medo|querer|perceber|mentir|zoeira|sermao|duvida),
  ate (agora|aqui|hoje|entao|o momento|o presente momento|a presente data|a data de hoje|o dia de hoje),
  (no|neste|nesse|do) (momento|instante|exato momento), desde ja,
  (ao longo|no decorrer|no decurso|no curso|no transcorrer) (de|do|da|dos|das), no periodo [de],
  (do|no|pro) [meu] bolso, a gente, ou nao, ou nem, ou o que, nao e, sei la, olha la, vamos la, la vai, ve se,
  sera que, como assim, o que e que ha, alguma coisa, um pouco, um monte, pra (caramba|caralho|valer|burro),
  (a|em) titulo de, no (quesito|ramo|caso), em termos de, na (parte|area) de,
  (essa|esse) (historia|negocio|parada) de, coisa de, coisas de, por (outras|outra) (pessoas|pessoa),
  (pra|pros|pras) (outras pessoas|os outros|terceiros|galera|o pessoal), pros outros, a terceiros,
  fala (ai|serio|tu), (meu|minha) (caro|cara|querido|querida|bem|anjo|rei|velho|consagrado|jovem|amor),
  (e|eh) impressao [minha], de tudo, mais uma (coisa|pergunta|duvida),
  (uma|outra) (coisa|pergunta|duvida|perguntinha), (os|nos) mesmos dias, mesmo periodo, mesma (epoca|altura),
  dessa vez, desta vez, show de bola, ta ligado, esta ligado, que (saco|droga|horror|vergonha|medo),
  ponto de interrogacao, ponto final, nota (de|do) (rodape|fim), na data de, ok google, alexa, ei siri,
  demais da conta, (de|da) minha parte, a (respeito|proposito) (de|do|da|dos|das),
  no que (se refere|diz respeito|tange) (a|ao|aos|as), tenha a bondade de, (faca|faz) o favor [de],
  me (tira|tire) uma duvida, (em|de) (reais|dinheiro mesmo), por acaso, com base (em|no|na|nos|nas),
  de acordo com, em (torno|cerca) de, cerca de, a (grosso modo|principio), (pra|em) (mim|nos) mesmo,
  de (forma|maneira) (geral|resumida|simples), no (frigir dos ovos|bruto), na (sua|tua) opiniao,
  pra (comecar|variar), que (nem|so) (doido|doida|louco|louca|agua), (vixe|virgem|ave) maria,
  (meu|minha) (nossa|senhora|santo|santa), o pai, cruz credo, no exercicio de, cumpre me,
  me (da|de) uma (luz|mao|forca|ajuda|ajudinha|moral), (faz|faca) favor, (em|na) conta (que|de que),
  uma caridade, (tenha|teria) a (fineza|gentileza|bondade|amabilidade) de,
  no (tocante|que toca|que concerne|ambito|intervalo|espaco|prazo|total geral) (a|ao|aos|as|de|do|da),
  com (relacao|referencia|respeito) (a|ao|aos|as), (do|meu deus do|pai do) ceu, (pelo|por) amor [de deus],
  na (minha|sua) (opiniao|frente), (na|de) (cara|lata|boa vontade),
  (em|com) (detalhe|detalhes|sinceridade|clareza|numeros|resumo|suma), em poucas palavras,
  sem (pressa|frescura|pena|piedade|drama|falta|mimimi|cao|me julgar|me assustar|arredondar),
  (do|de) (nada|coracao|jeito),
  de (olho|leve|uma forma geral|modo algum|preferencia|imediato|pronto|cara|primeira|antemao),
  (por|em) (via das duvidas|fim|ultimo caso), (a|pra) (seu|meu) (ver|controle|governo|conhecimento),
  pra (controle|conferencia|registro|constar), (no|do) (app|sistema) de voces,
  (nos|pelos|pelas|nas) (seus|suas|meus|minhas) (registros|calculos|anotacoes), pelas suas contas,
  no (bolso|lombo|ralo|lixo), (pro|pelo) (ralo|cano|espaco|brejo|saco|belelu), (da|na) minha vida financeira,
  de (mim|nos), (a|pra) mim, de onde eu,
  uma (ideia|nocao|base|olhada|olhadinha|conferida|checada|espiada|estimada), (a|uma) (resposta|verdade|real),
  (o|um) (seguinte|favor|favorzinho|instante|minuto|minutinho), em (tese|teoria|questao), ao certo,
  (la|ai) (em cima|embaixo), com (sua|a sua|tua) (licenca|permissao|ajuda), faz obsequio,
  de olho (num|numa|no|na|em), (pode|podes) (ser|falar), (dei|dar) conta, junto (a|ao|aos|as),
  pra fins de [declaracao] [de imposto de renda], (pro|pra declaracao de) imposto de renda,
  (tem|teria) jeito (de|deu), sem (pagar|tomar|levar) (juros|multa), (nesta|na presente) data, a debito,
  (da|na) competencia, (no|do|desse|deste) ciclo, (a impressao|a sensacao|certeza|medo) de que,
  alem (disso|do mais|de tudo), (nesta|aqui em|la em) casa, salvo engano, se nao me engano,
  (no|durante o) (interregno|lapso|interim) [de], na mao, em maos, no meu nome, em meu nome,
  tirando (os gastos|as despesas|o que gastei), por meio (desta|deste), venho por meio (desta|deste),
  (faca|faz|tenha) a (fineza|gentileza|bondade) de, por consequencia, (trem|coisa) (bao|bom|boa), mao aberta,
  tirar (a prova|uma duvida|a duvida|a limpo|ferias|a teima|o sono), alem da conta, (na|da) [minha] folga,
  nada de (diferente|mais|novo)`;

/** Words that change nothing in a question: links, courtesy, interjections and forms of address. */
export const FILLERS = `eu me mim comigo nois se ja ai aqui ca agora so mesmo mesma bem muito muita muitos
  muitas pouco pouca tanto tanta tao bastante meio quase tipo assim afinal tambem ate entre durante dentro
  referente referentes relativo relativos relativa relativas relacionado relacionados relacionadas respeito
  acerca sim ne hein em ein ta la lhe te teu tua sua suas seus todo toda inteiro inteira inteirinho inteirinha
  completo completa exato exata certo certa certinho certinha direito direitinho direto rapido rapidinho
  rapidao logo urgente atual atuais atualizado atualizada real reais qualquer algo nada nenhum nenhuma varios
  varias proprio propria dois duas feito feita feitos feitas efetuado efetuada efetuados efetuadas realizado
  realizada realizados realizadas registrado registrados registradas ser sido sendo ter tido estar seja sejam
  fosse for sao sou seria haver ficar ir indo vir vem vindo ando venho vinha acabei acabou cheguei chega andei
  tinha havia ah oh o ow ou ei eita oxe oxente ox vixe vish vixi ixi ish uai ue bah tche tri capaz egua arre
  eba ufa aff af putz puts poxa po pow puxa caramba caraca carai caralho porra merda droga credo cruzes nossa
  nuss hum hm hmm ahn an ha ehh uhum bom boa olha olhe escuta escute perai pera calma desculpa desculpe perdao
  licenca gentileza obsequio prezado prezada prezados caro querido querida estimado estimada show trem super
  claro cara vei veio velho brother bro mermao irmaozinho parca truta fera chapa camarada rapaz rapa macho
  bicho bixo pia meu fi fia fio sio gente galera pessoal amor amore miga migo mana man mds slk pqp tlg plmds
  plmdds sla visse viu sacou saca sabe entende entendeu mo serio sinceramente papo reto vey kra mn mlk doido
  doida maluco nene doutor doutora dr assistente robo bot chat ia app aplicativo sistema virgula interrogacao
  atenciosamente cordialmente abraco abracos bjs bj beijo possivel puder puderes souber saber ver conferir
  olhar olhada olhadinha dar informacao numero numeros dado dados nocao ideia base pegando considerando
  considera considere olhando vendo levando usando pensando falando analisando pega pegue filtra filtre
  filtrando conta contar somar some junta junte juntar fechado fechados cheio cheios periodo tempo intervalo
  vida financeira financeiro financeiras pessoais bancaria bancario bancarias banco bancos instituicao dia
  dias hora vez parte bocado tantao montao tiquinho cadinho aproximado aproximada bruto certeza acha achas
  diria pergunta duvida questao caso jeito forma modo maneira negocio parada bagulho lance coisinha coisinhas
  loucura mal melhor deus jesus senhorita carissimo carissima ilustre excelentissimo existente existentes
  exatamente barbaridade arretado arretada misericordia xi ixe eitcha oush oxi oloco orra poh mah ave vala
  valha heim neh tal etc ok okay please best mona amg amgo lindo linda fofo fofa chefia mestre campeao patrao
  guerreiro filhote literalmente oficial vdd ctz dnv aq aki aqi aew ae dae dai bora partiu porventura acaso
  outrossim ademais portanto contudo todavia ora eis cujo cuja lhes nosso conosco perante mediante conforme
  segundo acumulados apenas todinho todinha tudinho todim tudim yo avia homi lasqueira nu horrores pacas baita
  puta unico unica individual isolado isolada tamanho hp inte indago rogo pergunto perguntar havido
  compreendido vincenda imediato flor remanescente ativa ativas ativo ativos posicao situacao status parente
  maninho teleze sinistro fineza amabilidade tocante gentilmente cordial respeitosamente sumido sumida
  consagrado amado amada abencoado abencoada filhao campea jovem patroa madame comandante capitao professor
  professora brow broder cria tchutchuco benzinho docinho more mozao ceus jesuis eitaa oxen arriegua marminino
  uhul ebaa afe affs aiai ui hmmm eeh ee aaa ahh ohh uhm han hen daqueles daquelas meros mero mera simples
  basico geralzao redondo redondinho certim direitim rapidim urgentemente agorinha recem atualmente
  atualizadinho disponibilizado correspondente correspondentes concernente concernentes atinente pertinente
  destinado destinados destinada voltado voltados ligado ligados envolvendo queiram cadiquim cadim tiquim
  bocadinho pouquinho pouquim aritmetica agregado agregada global efetivo efetiva efetivamente liquidamente
  basicamente certamente tenha tenham teria tendo esteja serem sozinho sozinha suave krl crl pnc fml pae
  bichinho bichinha leso cabra rapaziada meninas menin mercadoria mercadorias valendo atraves porem embora
  entanto aproximadamente cerca lancado lancados lancada lancadas verificado verificada apurados constante
  constantes ocorrido ocorridos incorrido incorridos incorridas havidos havidas precisamente liquida bruta
  limpo limpa limpinho acumulada acumuladas acerto obviamente`;

/** Words of a story around the question. Inside the question they are harmless. */
export const STORY_WORDS = `acho achei achando sei sabia soube quis quer quero queria precisa preciso lembro
  lembra lembrar esqueci esqueco pensei penso vi vejo viu ouvi li disse falou falei diz dizendo vive vivo moro
  mora trabalho trabalha passo peco peguei pego uso usa compro como comi bebi almocei jantei saio sai voltei
  abri olhei notei percebi reparei descobri tentei tento tentando comecei parei paro prometi jurei resolvi
  decidi consegui conseguiu pode podia deveria devia faco fez fazendo fazia fizemos fomos foi ia vou gosto
  adoro amo odeio morro sinto senti fico ficando fiquei parece pareceu preocupado preocupada ansioso ansiosa
  nervoso nervosa curioso curiosa assustado assustada desesperado desesperada perdido perdida confuso confusa
  apertado apertada cansado cansada aposentado aposentada medo susto vergonha ansiedade panico curiosidade
  impressao sensacao culpa dificil complicado corrido feliz triste tranquilo tranquila ferrado ferrada lascado
  lascada sempre nunca jamais talvez antes depois cedo tarde novo nova velho grande pequeno problema verdade
  acontece aconteceu continuar continua seguir mudar ajudar ajude incomodar incomodo organizar controlar
  anotar planilha caderno caderninho noia paranoia aperreado aflito aflita agoniado agoniada apavorado
  apavorada chato chata justo justa honesto sincero sincera posso deixa deixe juro confesso admito imagino
  creio acredito suspeito desconfio espero receio temo entendo entendi percebo durmo dormi acordei estudo
  ganha sou somos eram estavam tinham fazem faz querem dizem falam acham sabem vieram pediu pediram mandou
  chamou chamaram reclama reclamou briga brigou precisando levo aparece apareceu fixo fixa luxo acaba acabam
  vale valem serve conhece conheco devem possa podem ficam funciona segue sigo ando chegam dou cumpri promessa
  precisamos queremos achava olho viver agrupando descontadas emprestado validar anoto aposto garanto duvido
  suponho suspeita acredita imagina repara presta gostei esqueca lembre lembrei faria sairia viria veria
  preocupa assusta incomoda`;

/** Real words that lie one slip away from a keyword and must not be corrected into it. */
export const LOOKALIKES = `gesto gosto gostos gostei gastrite salto salao sala saldao caldo fartura fratura
  futura futuro carta cartas cartaz carro carros canto quarto quadro conto contra conde ponta parcial marca
  marcos marcio maia meio meia mago junto julio junior aberto marcado marcada mercadoria receio resto renda
  venda tenda lenda media medida medica limpe custa curso susto compro compras cobre sobre sobrinha saudade
  laser prazer posta porto poste pasto feia feiras fera festa festas terra terco quinto sexto cesta cesto
  semente pagode pegou pedra presente presentes cerveja bebida bebidas cigarro cigarros doce doces bolo pizza
  carne frango leite fralda fraldas brinquedo brinquedos besteira besteiras bobagem bobagens obra reforma moto
  casa casamento celular som chope chopp diversos diversas sal cera salgados extras correia estrada cumpre
  compete mao maos mario maria mara mari maco macos maca gato costa gata grama grata forra foca gora lanche
  sede saida hora mesas meias tela teto tento tenha pista vazes dia nora forma morada pegar pagao branco bando
  doido estado centro acao voz sol razao tais ouro escolha esperando americana americanos carreira festival
  post prefeito auto autos serra tocar reacao textos grau cores braco atos tarefa tarefas peixes saia saias
  transicao copo sombra mina reis correio parto gatos gatinho faixas vende descer norma tinta violao barba
  desconto academica topico pato quintal despedida fachada azar doar grade salada pirata citacao encomenda
  passaro cerrado devida corretor graos pilares mentalidade canela lampada sabao coerente medicao impressos
  orla flecha libra meditacao estudios larissa sacola fichas pilhas vestiario areia areias gancho zinco salmao
  divisao liquidez faltas mesada padeiro cortina cortesia postal gear planta plantas`;

/** The words that most questions are made of. */
export const COMMONEST = `quanto qual gastei gasto gastos maio mais esse essa este abril marco junho julho
  uber ifood saldo fatura cartao limite semana passado passada meses dias maior menos media ultimo ultimos
  ultima vezes quantas recebi tenho falta conta lazer saude posto grana ontem hoje desde entre como minha fora
  final mercado poupanca vinte tres moradia transporte farmacia gasolina aluguel restaurante tirando normal
  pagar total banco vence vencimento dois sobrou`;
