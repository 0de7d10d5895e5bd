import type { QuestionContext } from '../../calls.ts';

/** The invented person who asks the question sets, on Thursday 18 June 2026. */
export const PERSON: QuestionContext = {
  today: '2026-06-18',
  accounts: [
    { id: 'corrente', type: 'checking', name: 'Conta corrente', institutionName: 'Banco Aurora' },
    { id: 'poupanca', type: 'savings', name: 'Poupança', institutionName: 'Banco Aurora' },
    { id: 'gold', type: 'credit', name: 'Aurora Gold', institutionName: 'Banco Aurora' },
    { id: 'carteira', type: 'checking', name: 'Conta de pagamento', institutionName: 'Ipê Pagamentos' },
    { id: 'platinum', type: 'credit', name: 'Ipê Platinum', institutionName: 'Ipê Pagamentos' },
  ],
  merchants:
    `PADARIA SANTA CLARA, SALARIO ACME, ALUGUEL APTO, VIVO FIBRA, CONDOMINIO JARDINS, RATEIO FUTEBOL, BAR DO ZECA,
    DROGASIL, POSTO IPIRANGA, CARREFOUR PINHEIROS, NETFLIX, SMART FIT, OUTBACK MORUMBI, AMAZON, CASAS BAHIA, UBER, IFOOD,
    SPOTIFY, MERCADO LIVRE, CINEMARK ELDORADO, DECOLAR, JOANA PEREIRA, EMBALAGENS TRIUNFO`.split(/,\s+/),
  earlier: [],
};
