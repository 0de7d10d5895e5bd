import type { CategoryId } from '../categories/index.ts';
import { entriesOf } from './words.ts';

/** `spoken` holds the folded words and phrases by which people name the kind in a question. */
const kind = (name: string, categoryId: CategoryId, spoken: string) => ({
  name,
  categoryId,
  spoken: entriesOf(spoken),
});

// prettier-ignore
export const MERCHANT_KINDS = {
  supermarket: kind('Supermercado', 'alimentacao', 'supermercado, supermercados, mercado, mercados, mercadinho, mercearia, mercantil, atacarejo, hipermercado, rancho'),
  bakery: kind('Padaria', 'alimentacao', 'padaria, padarias, padoca, panificadora, pao, paes'),
  butcher: kind('Açougue', 'alimentacao', 'acougue, acougues, casa de carnes, peixaria'),
  produce: kind('Feira e hortifrúti', 'alimentacao', 'feira, feiras, hortifruti, sacolao, quitanda, verdurao'),
  grocery: kind('Empórios e conveniência', 'alimentacao', 'emporio, conveniencia, adega, distribuidora de bebidas'),
  restaurant: kind('Restaurante', 'restaurantes', 'churrascaria, pizzaria, rodizio, self service, marmita, quentinha'),
  snack: kind('Lanchonete', 'restaurantes', 'lanchonete, lanchonetes, lanche, lanches, fast food, hamburgueria, pastelaria'),
  cafe: kind('Cafés e doces', 'restaurantes', 'cafeteria, cafeterias, cafe, cafezinho, sorveteria, sorvete, acai, doceria'),
  bar: kind('Bar', 'restaurantes', 'bar, bares, barzinho, boteco, botecos, buteco, botequim, pub, happy hour'),
  delivery: kind('Delivery', 'restaurantes', 'delivery, deliveries, deliverys, deliveri, tele entrega, app de comida, aplicativo de comida, entrega de comida'),
  fuel: kind('Combustível', 'transporte', 'combustivel, combustiveis, gasolina, gasosa, etanol, diesel, gnv, posto, postos, posto de gasolina, abastecimento, abastecer, abastecendo, abasteci'),
  ride: kind('Táxi e aplicativos', 'transporte', 'taxi, taxis, corrida, corridas, app de transporte, aplicativo de transporte, transporte por aplicativo, carro de aplicativo, mototaxi'),
  transit: kind('Transporte público', 'transporte', 'transporte publico, onibus, busao, buzao, buzu, metro, trem, conducao, bilhete unico'),
  parking: kind('Estacionamento', 'transporte', 'estacionamento, estacionamentos, zona azul, valet, manobrista'),
  toll: kind('Pedágio', 'transporte', 'pedagio, pedagios'),
  vehicle: kind('Oficina e carro', 'transporte', 'oficina, mecanico, mecanica, autopecas, borracharia, lava jato, lava rapido, manutencao do carro'),
  'car-rental': kind('Aluguel de carro', 'transporte', 'aluguel de carro, carro alugado, locadora'),
  rent: kind('Aluguel', 'moradia', 'aluguel, alugueis, aluguer, imobiliaria'),
  condo: kind('Condomínio', 'moradia', 'condominio, condominios'),
  electricity: kind('Energia', 'moradia', 'luz, conta de luz, energia, energia eletrica, conta de energia, eletricidade'),
  water: kind('Água', 'moradia', 'agua, conta de agua, agua e esgoto, saneamento'),
  gas: kind('Gás', 'moradia', 'gas, conta de gas, botijao, gas de cozinha'),
  telecom: kind('Internet e telefone', 'moradia', 'internet, telefone, telefonia, conta de celular, conta do celular, plano de celular, wifi, banda larga'),
  home: kind('Serviços da casa', 'moradia', 'diarista, faxina, faxineira, encanador, eletricista, iptu'),
  pharmacy: kind('Farmácia', 'saude', 'farmacia, farmacias, drogaria, drogarias, remedio, remedios, medicamento, medicamentos'),
  medical: kind('Consultas e exames', 'saude', 'medico, medicos, consulta, consultas, exame, exames, clinica, hospital, laboratorio, terapia, psicologo, psicologa'),
  dentist: kind('Dentista', 'saude', 'dentista, dentistas, odontologia'),
  'health-plan': kind('Plano de saúde', 'saude', 'plano de saude, convenio, convenio medico'),
  optician: kind('Ótica', 'saude', 'otica, oticas, oculos'),
  gym: kind('Academia', 'saude', 'academia, academias, musculacao, crossfit, pilates, malhacao'),
  cinema: kind('Cinema', 'lazer', 'cinema, cinemas, cineminha'),
  events: kind('Shows e passeios', 'lazer', 'show, shows, ingresso, ingressos, teatro, balada, baladas, passeio, passeios'),
  travel: kind('Viagem', 'lazer', 'viagem, viagens, hotel, hoteis, hospedagem, pousada, passagem aerea, passagens aereas, voo, voos'),
  games: kind('Jogos', 'lazer', 'jogo, jogos, game, games, videogame, joguinho'),
  betting: kind('Apostas', 'lazer', 'aposta, apostas, bet, bets, loteria, loterias, tigrinho'),
  club: kind('Clubes e esportes', 'lazer', 'clube, clubes, quadra'),
  marketplace: kind('Lojas online', 'compras', 'marketplace, compras online, compra online, lojas online, compras pela internet, compras na internet'),
  clothing: kind('Roupas e calçados', 'compras', 'roupa, roupas, vestuario, calcado, calcados, sapato, sapatos, tenis, blusinha, blusinhas'),
  electronics: kind('Eletrônicos', 'compras', 'eletronico, eletronicos, eletrodomestico, eletrodomesticos, informatica'),
  homeware: kind('Móveis e construção', 'compras', 'moveis, decoracao, material de construcao, materiais de construcao, ferragem'),
  cosmetics: kind('Cosméticos', 'compras', 'cosmetico, cosmeticos, perfume, perfumes, perfumaria, maquiagem'),
  books: kind('Livros e papelaria', 'compras', 'livro, livros, livraria, papelaria'),
  store: kind('Lojas', 'compras', 'loja de departamento, lojas de departamento, loja de variedades, bazar'),
  streaming: kind('Streaming', 'assinaturas', 'streaming, streamings, streams, stream'),
  software: kind('Aplicativos e serviços digitais', 'assinaturas', 'software, softwares, nuvem, servicos digitais'),
  membership: kind('Clubes de assinatura', 'assinaturas', 'clube de assinatura, jornal, jornais, revista, revistas'),
  pet: kind('Pet', 'outros', 'pet, pets, petshop, pet shop, veterinario, veterinaria, racao, cachorro, gato'),
  education: kind('Educação', 'outros', 'educacao, escola, colegio, faculdade, facul, curso, cursos, creche, estudos'),
  beauty: kind('Salão e barbearia', 'outros', 'salao, salao de beleza, barbearia, barbeiro, cabeleireiro, cabeleireira, cabelo, manicure, unha, unhas'),
  insurance: kind('Seguros', 'outros', 'seguro, seguros, seguradora'),
  services: kind('Serviços', 'outros', 'lavanderia, cartorio, contador, advogado'),
  donation: kind('Doações', 'outros', 'doacao, doacoes, dizimo, igreja, vaquinha'),
  tax: kind('Impostos', 'outros', 'imposto, impostos, tributo, tributos, darf'),
  'bank-fee': kind('Tarifas bancárias', 'outros', 'tarifa, tarifas, tarifa bancaria, tarifas bancarias, taxa, taxas, taxa do banco, anuidade'),
  interest: kind('Juros e encargos', 'outros', 'juros, juro, encargos, iof'),
  loan: kind('Empréstimos', 'outros', 'emprestimo, emprestimos, financiamento, financiamentos, consignado, consorcio'),
  cash: kind('Saques', 'outros', 'saque, saques, saquei, dinheiro vivo, caixa eletronico'),
};

export type MerchantKind = keyof typeof MERCHANT_KINDS;

export const MERCHANT_KIND_IDS = Object.keys(MERCHANT_KINDS) as [MerchantKind, ...MerchantKind[]];

export type KindTable = Partial<Record<MerchantKind, string>>;

export const kindEntries = (table: KindTable): { kind: MerchantKind; entry: string }[] =>
  MERCHANT_KIND_IDS.flatMap((id) =>
    table[id] ? entriesOf(table[id]).map((entry) => ({ kind: id, entry })) : [],
  );
