import type { TopicId } from '../../glossary/topics.ts';

/** Terms that ask for an explanation by themselves. The first topic that is named wins. */
export const TOPIC_WORDS: Partial<Record<TopicId, string>> = {
  'pagamento-minimo': '(pagamento|valor) minimo, (pagar|pago) [so] [o] minimo, minimo (da fatura|do cartao)',
  rotativo: 'rotativo, (atrasar|nao pagar) a fatura, se [eu] atrasar',
  'parcelamento-da-fatura': '(parcelar|parcelamento) (a|da|de) fatura',
  'melhor-dia-de-compra': 'melhor (dia|data) (de|pra) (compra|compras|comprar)',
  'a-vista-ou-parcelado': `vista ou [no] (parcelado|parcelar|parcelo|a prazo),
    (parcelado|parcelar|parcelo) ou [pagar|pago] a vista`,
  'cheque-especial': 'cheque especial',
  'juros-compostos': 'juros (compostos|simples|sobre juros), juro composto',
  cet: 'cet, custo efetivo',
  portabilidade: 'portabilidade',
  'sair-das-dividas': `(sair|saio|livrar|livro) (das|de|da|do) (dividas|divida|vermelho|buraco),
    (quitar|negociar|renegociar|pagar) [as] [minhas] dividas, endividado, endividada`,
  'nome-sujo': 'nome (sujo|negativado), (limpar|limpo) [o] [meu] nome, negativacao',
  'reserva-de-emergencia': '(reserva|fundo) (de|pra) (emergencia|emergencias), reserva financeira',
  'regra-50-30-20': '50 30 20, regra (dos|do) 50',
  'lci-lca': 'lci, lca',
  fgc: 'fgc, fundo garantidor',
  cdi: 'cdi',
  selic: 'selic',
  inflacao: 'inflacao, ipca',
  'comecar-a-investir':
    '(comecar|comeco) a investir, (onde|como) [eu] [devo|posso] (investir|invisto|aplicar)',
  golpes: 'golpe, golpes, fraude, clonado, clonaram',
  'open-finance': 'open (finance|banking)',
};

/** Terms that also name the user's own money, and so need "o que é", "como funciona" or the like. */
export const EXPLAINED_WORDS: Partial<Record<TopicId, string>> = {
  'tesouro-direto': 'tesouro',
  cdb: 'cdb, renda fixa',
  'renda-variavel':
    'renda variavel, acoes, bolsa, fundos imobiliarios, fii, fiis, bitcoin, cripto, criptomoedas',
  previdencia: 'previdencia, pgbl, vgbl',
  'imposto-de-renda': 'imposto de renda, irpf',
  'decimo-terceiro': 'decimo terceiro, 13o, 13 salario',
  rotativo: 'juros (do|de) cartao',
  'fechamento-e-vencimento': 'fechamento, vencimento, fatura (aberta|fechada)',
  anuidade: 'anuidade',
  cashback: 'cashback',
  iof: 'iof',
  consignado: 'consignado, emprestimo',
  consorcio: 'consorcio',
  financiamento: 'financiamento, financiar, amortizacao',
  score: 'score',
  fgts: 'fgts, fundo de garantia',
  poupanca: 'poupanca',
  'limite-do-cartao': 'limite',
  tarifas: 'tarifa, tarifas',
  'juros-compostos': 'juros',
  'reserva-de-emergencia': 'reserva',
  'comecar-a-investir': 'investir, investimento, investimentos',
  'a-vista-ou-parcelado': 'parcelar, a vista',
  orcamento: 'orcamento',
  pix: 'pix',
};
