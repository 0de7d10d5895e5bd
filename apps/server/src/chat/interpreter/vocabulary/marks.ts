/**
 * Finer classes of words that the other tables already know: tense, person, number. A mark is added to a word or
 * phrase once it has been read, and has no say in where phrases begin and end. "_" joins a phrase's words.
 */
export const MARKS = {
  pause: ', . ?',
  /** Verbs in the first person and the past, which only the user's own money can answer. */
  iSpent: 'gastei paguei torrei comprei usei',
  iHave: 'tenho possuo disponho estou_com',
  iHad: 'tinha tinhamos havia',
  iPaid: 'paguei',
  iGot: 'comprei pedi comi assisti',
  iSaved: 'economizei',
  iPay: 'pago pagar paga',
  iOwe: 'devo devendo divida dividas',
  iReceive: 'recebo entra',
  iWent: 'fui compro foi',
  past: 'gastei paguei recebi sobrou torrei foi saiu entrou tinha',
  present: 'esta estao estou anda fica sai cobra gasta',
  mine: 'meu meus minha minhas eu a_gente me ja gasto tenho recebi estou',
  /** A bill "is" or "comes"; what was spent on a card "was". */
  comes: 'esta estao veio vem vir valor',
  fell: 'caiu cairam entrou',
  willRemain: 'sobrar sobrara restar terei deve_sobrar deve_restar',
  lasts: 'sobra chega dura',
  ends: 'acaba acabam termina terminam',
  toSpend: 'gastar',
  charges: `pago pagando cobram cobra cobrado debitado sai desconta descontam descontado cobrada cobrando
    cobrados cobradas debitada debitados debitam saem saindo descontada descontados pagos pagas`,
  costs: 'pago valor mensalidade custa',
  should: 'deveria devia devo ideal',
  /** Verbs that want to be told what was paid. */
  wantsObject: 'paguei pago deixei pedi mandei custou cobraram cobrou',
  habit: 'costumo costuma normalmente geralmente',
  overdoes: 'gasto gasta gastando exagero exagera exagerei exagerando',
  tooMuch: 'demais exagerando exagerei errando',
  comparative: 'mais menos',
  any: 'algum alguma alguma_coisa',
  ofThat: 'disso disto desse_total desse_valor',
  versus: 'x',
  outlay: 'gasto gastos despesa despesas',
  oneRow: `compra pedido despesa facada paulada pagamento transacao unico vez gasto pedrada lapada pancada
    porrada extravagancia`,
  eachRow: 'cada pedido pedidos corrida corridas compra',
  several: `maiores menores ultimos ultimas principais top recentes mais_recentes mais_caros mais_caras
    mais_altos mais_altas mais_baratos mais_baratas`,
  whichOne: 'qual',
  whichOnes: 'quais',
  onWhat: 'em_que com_que de_que no_que com_o_que quem no_que_que',
  /** These also join a clause to a noun ("as vezes em que fui"), and then ask nothing. */
  relative: 'em_que com_que de_que quem data',
  per: 'por cada',
  notRows: 'dias meses pessoas',
  whole: 'todos todas tudo minhas meus meu',
  adding: 'somando junto_com juntando',
  pix: 'pix',
  during: 'durante quando enquanto',
  payment: `pagamento_da_fatura pagamento_de_fatura pagamento_das_faturas quitacao bloqueio pix ted doc
    transferencia pagamento deposito saque recarga emprestimo boleto agendamento resgate aplicacao contestacao
    cancelamento desbloqueio estorno parcelamento_da_fatura debito_automatico`,
  conta: 'conta contas',
  shopping: 'compras comprinhas',
  /** Harmless words, until they stand where a purchase would: "gastei no aplicativo". */
  thing: 'app aplicativo negocio pessoal galera cara carne vida',
  article: 'o a os as',
  of: 'de do da dos das',
  at: 'em no na nos nas',
  with: 'com',
  to: 'pra pro',
  pointing: 'esse essa nesse nessa desse dessa aquele aquela naquele naquela daquele daquela',
  /** Words that open a clause which goes on with the question: "do que paguei em maio, quanto foi...". */
  fronting: 'de do da dos das de_tudo entre considerando somando juntando contando pegando',
  wonders: 'sei ideia nocao lembro',
  tagQuestion: 'ne sabe viu nao_e entende procede confere certo',
  /** Words after which an unknown word is an adjective. */
  copula: 'ser sou estou fiquei fico ando tao meio bem super fui',
  /** Words after which a date tells when something began, and not when it took place. */
  begins: 'comecei comecou parei mudei mudamos troquei assinei virei abri desde desde_que',
  /** Periods that are said in passing too often to be taken from a story, or to be set against another. */
  vagueTime: 'mes ano semana quinzena bimestre trimestre semestre mar set out dom',
  sinceThen: `desde_entao de_la_pra_ca depois_disso dai_pra_frente dai_em_diante nesse_tempo nesse_meio_tempo`,
  thisMonth: 'mes esse_mes este_mes desse_mes deste_mes nesse_mes neste_mes mes_atual',
};
