import type { TopicId } from './topics.ts';

/** Which of the user's own figures goes with a topic. */
export type Related =
  | 'interest'
  | 'fees'
  | 'bills'
  | 'limit'
  | 'instalments'
  | 'closing'
  | 'spending'
  | 'income'
  | 'savings'
  | 'loans';

// No entry states a rate or an amount: they change, and only a tool may state a figure.
// prettier-ignore
export const GLOSSARY: Record<TopicId, { text: string; related?: Related }> = {
  rotativo: { related: 'interest', text: 'O rotativo é o empréstimo automático que começa quando você paga menos que o total da fatura. É dos créditos mais caros do país e só vale até a fatura seguinte, quando o banco tem de oferecer um parcelamento. Se não der para pagar tudo, quase sempre sai mais barato parcelar a fatura ou pegar um empréstimo pessoal.' },
  'pagamento-minimo': { related: 'bills', text: 'O pagamento mínimo é o menor valor que evita o atraso da fatura. O resto vai para o rotativo e volta no mês seguinte com juros e IOF. Serve para uma emergência, não como hábito.' },
  'parcelamento-da-fatura': { related: 'bills', text: 'Parcelar a fatura troca o valor devido por parcelas fixas com juros. Costuma custar menos que o rotativo, mas ocupa o limite e pesa nas próximas faturas. Compare o custo efetivo total (CET) com o de um empréstimo pessoal antes de aceitar.' },
  'fechamento-e-vencimento': { related: 'closing', text: 'O fechamento é o dia em que o banco soma as compras e emite a fatura; o que vier depois entra na seguinte. O vencimento, alguns dias mais tarde, é o último dia para pagar sem juros. Se cair em fim de semana ou feriado, vale o dia útil seguinte.' },
  'melhor-dia-de-compra': { related: 'closing', text: 'O melhor dia de compra é logo depois do fechamento da fatura: a compra só entra na fatura seguinte e você ganha até cerca de 40 dias para pagar.' },
  'limite-do-cartao': { related: 'limit', text: 'O limite é o máximo que o banco deixa você dever no cartão. Uma compra parcelada ocupa o valor inteiro, que volta conforme você paga as faturas. Limite não é renda: é uma dívida que você pode fazer.' },
  anuidade: { related: 'fees', text: 'A anuidade é a tarifa cobrada para manter o cartão, em geral dividida em parcelas mensais. Muitos bancos dão isenção a quem pede ou atinge um gasto mínimo, e há cartões sem anuidade.' },
  cashback: { text: 'Cashback é a devolução de uma pequena parte do que você gastou; pontos e milhas funcionam de modo parecido. Só compensa se você já faria a compra e se o retorno superar a anuidade. Aqui ele não conta como renda.' },
  'a-vista-ou-parcelado': { related: 'instalments', text: 'Com desconto, pagar à vista quase sempre vence. Sem desconto e sem juros, parcelar pode valer a pena se o dinheiro ficar rendendo e as parcelas couberem nos próximos meses. Com juros, compare o total das parcelas com o preço à vista.' },
  'cheque-especial': { related: 'interest', text: 'O cheque especial é o empréstimo automático que cobre a conta quando o saldo fica negativo. Os juros são altos e correm por dia, mais IOF. Use só por poucos dias; para mais tempo, um empréstimo pessoal custa menos. Aqui esse limite nunca entra no seu saldo.' },
  'juros-compostos': { related: 'interest', text: 'Juros compostos são juros sobre juros: a cada mês eles incidem sobre o valor inicial mais tudo o que já se acumulou. É o que faz uma dívida crescer depressa e um investimento render mais com o tempo.' },
  cet: { related: 'loans', text: 'O CET, custo efetivo total, reúne juros, tarifas, seguros e impostos de um crédito em uma só taxa. O banco é obrigado a informá-lo antes da contratação. É ele que você deve comparar entre propostas, não só os juros ou a parcela.' },
  iof: { related: 'interest', text: 'O IOF é o imposto federal sobre crédito, câmbio e seguros. Aparece em empréstimos, no rotativo, no cheque especial, em compras internacionais e no resgate de aplicações de renda fixa com menos de 30 dias.' },
  consignado: { related: 'loans', text: 'No consignado a parcela é descontada direto do salário ou do benefício. Como o risco do banco é menor, os juros estão entre os mais baixos. Em troca, sua renda chega menor até o fim do contrato.' },
  financiamento: { related: 'loans', text: 'Financiamento é um crédito para comprar um bem, que fica como garantia; no empréstimo o uso do dinheiro é livre. Na tabela SAC as parcelas começam maiores e caem; na Price são iguais e o total de juros é maior. Antecipar parcelas dá direito a desconto nos juros.' },
  consorcio: { related: 'loans', text: 'No consórcio um grupo paga parcelas mensais e, por sorteio ou lance, alguém recebe o crédito a cada mês. Não há juros, mas há taxa de administração e reajustes, e você pode esperar anos. Não é investimento.' },
  portabilidade: { related: 'loans', text: 'Portabilidade é o direito de levar uma dívida, ou o seu salário, para outro banco sem pagar pela transferência. Peça o saldo devedor e o CET ao banco atual e compare com a proposta do novo.' },
  'sair-das-dividas': { related: 'interest', text: 'Liste as dívidas com os juros de cada uma e ataque primeiro as mais caras, em geral o rotativo e o cheque especial. Troque-as por um crédito mais barato ou negocie um desconto, com uma parcela que caiba de verdade no mês, e evite novas compras parceladas até terminar.' },
  score: { text: 'O score é a nota que empresas como a Serasa dão à chance de você pagar em dia. Ele sobe com contas pagas no prazo e cai com atrasos e muitos pedidos de crédito seguidos. A consulta é gratuita, e ninguém pode aumentá-lo em troca de pagamento.' },
  'nome-sujo': { text: 'Ficar com o nome sujo, ou negativado, é ter uma dívida atrasada registrada em um cadastro como Serasa ou SPC, o que dificulta conseguir crédito. Depois do pagamento, o credor tem cinco dias úteis para retirar o registro. Ele também sai após cinco anos, mas a dívida continua existindo.' },
  'reserva-de-emergencia': { related: 'spending', text: 'A reserva de emergência é o dinheiro guardado para imprevistos, como perder a renda. O usual é juntar de três a seis meses de gastos, ou mais se a renda varia, em uma aplicação segura e com resgate rápido, como Tesouro Selic ou CDB de liquidez diária.' },
  'regra-50-30-20': { related: 'income', text: 'A regra 50-30-20 divide a renda líquida em três: 50% para necessidades, 30% para desejos e 20% para guardar ou quitar dívidas. É um ponto de partida, para você ajustar à sua realidade.' },
  orcamento: { related: 'spending', text: 'Um orçamento é um limite de gasto por categoria, decidido antes de o mês acontecer. Comece pela sua média dos últimos meses, reduza uma ou duas categorias e acompanhe toda semana. Posso propor um a partir dos seus gastos.' },
  'comecar-a-investir': { related: 'savings', text: 'Antes de investir, quite as dívidas caras e monte a reserva de emergência. Depois escolha pelo prazo: renda fixa com liquidez para o que você vai usar logo, e mais risco só para o que pode ficar anos parado. Eu explico os conceitos, mas não recomendo produtos.' },
  poupanca: { related: 'savings', text: 'A poupança é simples, isenta de imposto de renda e protegida pelo FGC. Só rende uma vez por mês, no aniversário do depósito, e costuma render menos que o Tesouro Selic ou um CDB que pague 100% do CDI.' },
  cdi: { text: 'O CDI é a taxa dos empréstimos de um dia entre bancos e anda colado na Selic. É a régua da renda fixa: render 100% do CDI é render essa taxa inteira, antes do imposto de renda.' },
  selic: { text: 'A Selic é a taxa básica de juros, cuja meta o Banco Central define a cada 45 dias, mais ou menos. Quando ela sobe, o crédito encarece e a renda fixa rende mais. O valor atual está no site do Banco Central.' },
  inflacao: { text: 'Inflação é a alta geral dos preços, medida oficialmente pelo IPCA, do IBGE. Dinheiro parado perde poder de compra, e o ganho real de uma aplicação é só o que ela rende acima da inflação.' },
  cdb: { text: 'No CDB você empresta dinheiro a um banco e recebe juros, em geral uma porcentagem do CDI. Tem proteção do FGC e imposto de renda sobre o rendimento. Veja se o resgate é diário ou só no vencimento.' },
  'lci-lca': { text: 'LCI e LCA são títulos de bancos que financiam imóveis e o agronegócio. Têm proteção do FGC e, para pessoa física, costumam ser isentas de imposto de renda, mas exigem um prazo mínimo antes do resgate.' },
  'tesouro-direto': { text: 'No Tesouro Direto você empresta ao governo federal. O Tesouro Selic oscila pouco e serve para a reserva; o Prefixado e o IPCA+ garantem a taxa só no vencimento e podem dar perda se você vender antes.' },
  fgc: { related: 'savings', text: 'O FGC, Fundo Garantidor de Créditos, devolve o seu dinheiro se o banco quebrar, até um teto por CPF e por instituição. Cobre conta corrente, poupança, CDB, LCI e LCA. Não cobre fundos, ações nem criptomoedas.' },
  'renda-variavel': { text: 'Renda variável é o investimento cujo resultado você não conhece de antemão, como ações, fundos imobiliários e criptomoedas. Pode render mais no longo prazo e pode dar prejuízo, então não serve para a reserva de emergência.' },
  previdencia: { text: 'A previdência privada é um investimento de longo prazo que complementa o INSS. O PGBL pode ser abatido na declaração completa, mas o imposto incide sobre todo o resgate; no VGBL, só sobre o rendimento. Olhe com atenção a taxa de administração.' },
  'imposto-de-renda': { text: 'O imposto de renda é descontado ao longo do ano e acertado na declaração anual, que pode dar restituição ou imposto a pagar. Guarde os informes de rendimentos e os recibos de saúde e educação. As faixas e os prazos de cada ano estão no site da Receita Federal.' },
  'decimo-terceiro': { text: 'O décimo terceiro é um salário extra, proporcional aos meses trabalhados no ano. A primeira parte sai até 30 de novembro e a segunda, com os descontos, até 20 de dezembro. Bons destinos são as dívidas caras, as contas de janeiro e a reserva.' },
  fgts: { text: 'O FGTS é o depósito mensal que o empregador faz em seu nome na Caixa, sem descontar do salário. Pode ser sacado em casos como demissão sem justa causa, compra da casa própria e aposentadoria. Quem adere ao saque-aniversário abre mão de sacar o saldo na demissão.' },
  pix: { text: 'O PIX é a transferência instantânea do Banco Central, disponível a qualquer hora e em geral gratuita para pessoa física. Confira o nome de quem recebe antes de confirmar. Em caso de golpe, peça logo ao banco o Mecanismo Especial de Devolução (MED).' },
  golpes: { text: 'Banco nenhum pede senha, código ou transferência por telefone ou mensagem. Desconfie de pressa e de ganho fácil, e fale com o banco só pelos canais oficiais. Se caiu em um golpe ou não reconhece uma compra, avise o banco na hora, conteste a cobrança e registre um boletim de ocorrência.' },
  tarifas: { related: 'fees', text: 'Tarifas são cobranças do banco por serviços, como o pacote mensal da conta. Toda conta corrente de pessoa física tem direito aos serviços essenciais gratuitos, com cartão de débito e alguns saques e extratos por mês. Basta pedir a troca ao banco.' },
  'open-finance': { text: 'O Open Finance é o sistema, regulado pelo Banco Central, pelo qual você autoriza o seu banco a compartilhar seus dados, sem entregar a senha. Aqui a autorização é só de leitura, e você pode revogá-la quando quiser em Conexões.' },
};
