import type { CategoryId } from '@pfa/core/categories';
import type { Subject } from '@pfa/core/contracts/selection';
import type { AccountType } from '@pfa/core/ledger';

export const CATEGORY_WORDS: Record<CategoryId, string> = {
  alimentacao: `alimentacao, alimentos, alimento, mantimentos, generos alimenticios, compras (de|da|pra) casa,
    (compra|compras|feira) de mes, comida (de|pra|em) casa`,
  restaurantes: `restaurante, restaurantes,
    (comer|comendo|comida|almoco|almocos|almocar|almocando|jantar|jantares|jantando|refeicao|refeicoes|comi|almocei|jantei|alimentacao) (fora|na rua) [de casa],
    bares e restaurantes, restaurantes e bares, almoco, almocos, jantar, jantares, janta, refeicao, refeicoes,
    restauracao, (comida|rango|comilanca|boia) fora`,
  transporte:
    'transporte, transportes, locomocao, deslocamento, deslocamentos, mobilidade, me locomover, me deslocar',
  moradia: `moradia, habitacao, (conta|contas|despesas|gastos|custos) (de|da) casa,
    (despesas|gastos|contas) (domesticas|domesticos), com [a] [minha] casa, morar`,
  saude: 'saude, cuidados (medicos|com a saude)',
  lazer: `lazer, diversao, diversoes, entretenimento, role, roles, rolezinho, rolezinhos, curticao, divertimento,
    divertimentos, me (divertir|divertindo), farra, recreacao`,
  compras: 'categoria [de] compras, shopping',
  assinaturas: `assinatura, assinaturas, servicos (de|por) assinatura,
    servicos (me cobram|assinados|mensais|recorrentes), subscricao, subscricoes,
    [outros] servicos [que] [eu] (assino|pago|contratei|tenho), subscriptions, subscription, planos mensais,
    mensalidades digitais`,
  salario: `salario, salarios, ordenado, vencimentos do mes, remuneracao, proventos, meu pagamento,
    pagamento da (firma|empresa), aposentadoria, meus vencimentos`,
  transferencias: 'transferencia, transferencias, transferi',
  outros: 'categoria outros, (em|com) outros',
};

export const OTHER_SUBJECTS: [string, Subject][] = [
  [
    'comida, comidas, rango, rangos, comer, boia, larica, comilanca, comes e bebes, de comer, gororoba',
    { categories: ['alimentacao', 'restaurantes'] },
  ],
  ['pix, pixs, pixes', { merchants: ['PIX'] }],
  ['ted, teds', { merchants: ['TED'] }],
  [
    `abasteco, abastecimentos, abastecida, abastecidas, abastecemos,
    (abasteci|abastecer|abastecendo) [o|a] [meu|minha] (carro|moto|tanque),
    (encher|enchi|enchendo) o tanque, tanque, alcool, gasolina (do|pro|no) carro, posto de combustivel,
    postos de (gasolina|combustivel)`,
    { kinds: ['fuel'] },
  ],
  [
    `(pedir|pedindo|pedi|peco) comida, comida pronta, comida (por|de|no|pelo) (aplicativo|app|entrega), entrega, entregas, tele [de comida],
    (apps|aplicativos) de (comida|entrega|delivery), (app|aplicativo) de (entrega|delivery)`,
    { kinds: ['delivery'] },
  ],
  [
    `(corrida|corridas|carro|carros) (de|por) (aplicativo|app),
    (app|aplicativo|apps|aplicativos) de (corrida|carro|transporte)`,
    { kinds: ['ride'] },
  ],
  [
    '(aluguel|renda|dono|dona) (do|da|de) (apartamento|ape|apto|casa), senhorio, locacao do imovel',
    { kinds: ['rent'] },
  ],
  [
    '(taxa|boleto|conta|cota) (de|do) condominio, taxa condominial, condominio do predio',
    { kinds: ['condo'] },
  ],
  [
    '(conta|fatura|boleto|plano) (de|da|do) (internet|telefone), internet de casa, fibra, net',
    { kinds: ['telecom'] },
  ],
  ['(fatura|conta|boleto) (de|da) (luz|energia)', { kinds: ['electricity'] }],
  ['(fatura|conta|boleto) (de|da) agua', { kinds: ['water'] }],
  ['paozinho, paezinhos, pao frances, panificacao', { kinds: ['bakery'] }],
  ['super, mercadao, venda da esquina, armazem, bodega', { kinds: ['supermarket'] }],
  ['farma, botica, medicacao, medicacoes', { kinds: ['pharmacy'] }],
  ['malhar, ginastica, ginasio, acad, gym', { kinds: ['gym'] }],
  ['oleo [diesel], gasoleo, gas natural', { kinds: ['fuel'] }],
  ['espotifai, spotifai, espotify', { merchants: ['Spotify'] }],
  ['cine', { kinds: ['cinema'] }],
  [
    '(servico|servicos) de streaming, (aplicativo|aplicativos|app|apps|plataformas) de (filme|filmes|musica|video|streaming) [e musica]',
    { kinds: ['streaming'] },
  ],
];

/** `current` is the "conta corrente" proper, which leaves out prepaid wallets. */
export type AccountWord = AccountType | 'current' | 'cash';

export const ACCOUNT_WORDS: Record<AccountWord, string> = {
  credit: `cartao, cartoes, credito, (cartao|cartoes) de credito, plastico, (qual|que|cada|por) cartao,
    qual dos [meus] [2|dois] cartoes`,
  savings: 'poupanca, poupancas, conta poupanca, caderneta [de poupanca], poupancinha',
  current: 'corrente, conta corrente, contas correntes, conta a ordem',
  checking: `debito, cartao de debito, carteira [digital], conta (digital|de pagamento|pre paga), wallet,
    carteira (virtual|eletronica)`,
  cash: 'conta, contas, (conta|contas) (bancaria|bancarias)',
};

/** Recognised so that a bank that isn't linked is never taken for a shop, or for all the banks. */
export const BANKS: Record<string, string> = {
  nubank: 'nubank, roxinho, roxo, nuconta, nubanck',
  itau: 'itau, itaucard',
  bradesco: 'bradesco',
  santander: 'santander',
  caixa: 'caixa (economica|tem) [federal], (na|da|pela) caixa, cef',
  brasil: 'banco do brasil, bb, ourocard',
  inter: 'inter, laranjinha',
  c6: 'c6 [bank]',
  picpay: 'picpay, pic pay',
  pago: 'mercado pago',
  pagbank: 'pagbank, pagseguro',
  btg: 'btg',
  xp: 'xp',
  neon: 'neon',
  sicredi: 'sicredi',
  sicoob: 'sicoob',
  banrisul: 'banrisul',
  safra: 'banco safra',
};

/** Words for a kind that also mean something else, and so count only after a preposition or an article. */
export const DOUBLE_MEANINGS =
  'juro show trem super seguro consulta net gato jogo entrega feira morar agua luz corrida';

/** Words that name only part of their kind. A merchant of the user's that bears one is the better reading. */
export const NARROW_WORDS = `pizzaria churrascaria marmita hamburgueria pastelaria sorveteria acai peixaria
  adega metro onibus taxi borracharia diarista faxina faxineira encanador eletricista iptu terapia psicologo
  psicologa hospital laboratorio clinica pilates crossfit teatro hotel pousada escola colegio faculdade
  creche curso barbearia barbeiro manicure salao lavanderia cartorio contador advogado dizimo igreja
  anuidade iof veterinario consorcio financiamento consignado papelaria livraria loteria aposentadoria`;
