/** Sayings whose words would otherwise be read one by one: "perdi a conta" names no account. */
export const IDIOMS = `(perdi|perdendo|perco|perder) (a conta|as contas|a nocao|o controle), (no|ao) (fim|final) das contas, afinal de contas, por conta (de|do|da|disso), (dei|dar|dou) conta,
  [no|do] dia a dia, hoje em dia, um dia, (mais ou menos|por alto|por cima|por baixo), pelo menos, ao menos, pelo amor [de deus], meu deus [do ceu], nossa senhora, gracas a deus, em nome de jesus,
  (de|na|pra falar a) verdade, na (real|moral|boa|lata|pratica|brincadeira|ponta do lapis), de (novo|fato|boa|cabeca|uma vez|vez|repente|jeito nenhum|nada|qualquer forma), com (certeza|licenca|precisao|exatidao|urgencia|carinho|calma),
  por (acaso|curiosidade|enquanto|ai|aqui|exemplo|sinal|volta de|bondade|caridade), a gentileza de, (so|apenas) de curiosidade, sem (enrolacao|enrolar|rodeios|julgar|julgamento|do|medo|querer|perceber|mentir|zoeira|sermao|duvida),
  ate (agora|aqui|hoje|entao|o momento|o presente momento|a presente data|a data de hoje|o dia de hoje), (no|neste|nesse|do) (momento|instante|exato momento), desde ja, (ao longo|no decorrer|no decurso|no curso|no transcorrer) (de|do|da|dos|das), no periodo [de],
  (do|no|pro) [meu] bolso, a gente, ou nao, ou nem, ou o que, nao e, sei la, olha la, vamos la, la vai, ve se, sera que, como assim, o que e que ha, alguma coisa, um pouco, um monte, pra (caramba|caralho|valer|burro),
  (a|em) titulo de, no (quesito|ramo|caso), em termos de, na (parte|area) de, (essa|esse) (historia|negocio|parada|trem) de, coisa de, coisas de, por (outras|outra) (pessoas|pessoa), (pra|pros|pras) (outras pessoas|os outros|terceiros|galera|o pessoal), pros outros, a terceiros,
  fala (ai|serio|tu), (meu|minha) (caro|cara|querido|querida|bem|anjo|rei|velho|consagrado|jovem|amor), (e|eh) impressao [minha], de tudo, mais uma (coisa|pergunta|duvida), (uma|outra) (coisa|pergunta|duvida|perguntinha),
  (os|nos) mesmos dias, mesmo periodo, mesma (epoca|altura), dessa vez, desta vez, de (la|ca), show de bola, ta ligado, esta ligado, que (saco|droga|horror|vergonha|medo), ponto de interrogacao, ponto final, nota (de|do) (rodape|fim)`;

/** Words that change nothing in a question: links, courtesy, interjections and forms of address. */
export const FILLERS = `eu me mim comigo nois se ja ai aqui ca agora so mesmo mesma bem muito muita muitos muitas pouco pouca tanto tanta tao bastante meio quase tipo assim afinal
  tambem ate entre durante dentro referente referentes relativo relativos relativa relativas relacionado relacionados relacionadas respeito acerca sim ne hein em ein ta la lhe te teu tua sua suas seus
  todo toda inteiro inteira inteirinho inteirinha completo completa exato exata certo certa certinho certinha direito direitinho direto rapido rapidinho rapidao logo urgente atual atuais atualizado atualizada
  real reais qualquer algo nada nenhum nenhuma varios varias proprio propria dois duas feito feita feitos feitas efetuado efetuada efetuados efetuadas realizado realizada realizados realizadas registrado registrados registradas
  ser sido sendo ter tido estar seja sejam fosse for sao sou seria haver ficar ir indo vir vem vindo ando venho vinha acabei acabou cheguei chega andei tinha havia
  ah oh o ow ou ei eita oxe oxente ox vixe vish vixi ixi ish uai ue so bah tche tri capaz egua arre eba ufa aff af putz puts poxa po pow puxa caramba caraca carai caralho porra merda droga credo cruzes nossa nuss
  hum hm hmm ahn an ha ehh uhum bom boa olha olhe escuta escute vem perai pera calma desculpa desculpe perdao licenca gentileza obsequio prezado prezada prezados caro querido querida estimado estimada
  show trem super claro cara vei veio velho brother bro mermao irmaozinho parca truta fera chapa camarada rapaz rapa macho bicho bixo pia meu fi fia fio sio gente galera pessoal amor amore miga migo mana man mds slk pqp tlg plmds plmdds sla tipo
  visse viu ne ta sacou saca sabe entende entendeu ne mo serio sinceramente papo reto vey kra mn mlk doido doida maluco trem uai nene doutor doutora dr assistente robo bot chat ia app aplicativo sistema
  virgula interrogacao atenciosamente cordialmente abraco abracos bjs bj beijo possivel puder puderes souber saber ver conferir olhar olhada olhadinha dar informacao numero numeros dado dados nocao ideia base
  pegando considerando considera considere olhando vendo levando usando pensando falando analisando pega pegue filtra filtre filtrando conta contar somar some junta junte juntar fechado fechados cheio cheios
  periodo tempo intervalo vida financeira financeiro financeiras pessoal pessoais bancaria bancario bancarias banco bancos instituicao dia dias hora vez parte tanto bocado tantao montao tiquinho cadinho
  aproximado aproximada bruto certeza acha achas diria pergunta duvida questao caso jeito forma modo maneira negocio parada bagulho lance coisinha coisinhas loucura mal melhor`;

/** Words of a story around the question. Inside the question they are harmless. */
export const STORY_WORDS = `acho achei achando sei sabia soube quis quer quero queria precisa preciso lembro lembra lembrar esqueci esqueco pensei penso vi vejo viu ouvi li disse falou falei diz dizendo
  vive vivo moro mora trabalho trabalha passo peco peguei pego uso usa compro como comi bebi almocei jantei saio sai voltei abri olhei notei percebi reparei descobri tentei tento tentando comecei parei paro
  prometi jurei resolvi decidi consegui conseguiu pode podia deveria devia faco fez fazendo fazia fizemos fomos foi ia vou gosto adoro amo odeio morro sinto senti fico ficando fiquei parece pareceu
  preocupado preocupada ansioso ansiosa nervoso nervosa curioso curiosa assustado assustada desesperado desesperada perdido perdida confuso confusa apertado apertada cansado cansada aposentado aposentada
  medo susto vergonha ansiedade panico curiosidade impressao sensacao culpa dificil complicado corrido feliz triste tranquilo tranquila ferrado ferrada lascado lascada sempre nunca jamais talvez antes depois
  cedo tarde novo nova velho grande pequeno problema verdade acontece aconteceu continuar continua seguir mudar ajudar ajude incomodar incomodo organizar controlar anotar planilha caderno caderninho`;

/** Real words that lie one slip away from a keyword and must not be corrected into it. */
export const LOOKALIKES = `gesto gosto gostos gostei gastrite salto salao sala saldao caldo fartura fratura futura futuro carta cartas cartaz carro carros canto quarto quadro conto contra conde ponta
  parcial marca marcos marcio maia meio meia mago junto julio junior abriu aberto marcado marcada mercadoria receio resto renda venda tenda lenda media medida medica limpe custa curso susto
  compro compras cobre sobre sobrinha saudade laser prazer posta porto poste pasto feia feiras fera festa festas terra terco quinto sexto cesta cesto semente pagode pegou pedra presente presentes
  cerveja bebida bebidas cigarro cigarros doce doces bolo pizza carne frango leite fralda fraldas brinquedo brinquedos besteira besteiras bobagem bobagens obra reforma moto casa casamento celular`;
