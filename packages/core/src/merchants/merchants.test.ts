import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { BRANDS, categorise, MERCHANT_KINDS, merchantOf, ruleMatcher, searchTextOf } from './index.ts';
import { TERMS } from './terms.ts';

const read = (description, extra = {}) =>
  categorise({ description, direction: 'out', accountType: 'checking', ...extra });
const labelOf = (description, extra = {}) => {
  const { merchantKind, categoryId } = read(description, extra);
  return merchantKind ?? categoryId;
};

const piece = fc.oneof(
  fc.constantFrom(
    'PIX',
    'Enviado',
    'MP*',
    'IFD*',
    '*',
    '12/05',
    'Parc',
    'São',
    'maio',
    '99',
    'LTDA',
    'de',
    '-',
    'ß',
    '店',
  ),
  fc.string({ unit: 'grapheme', maxLength: 8 }),
  fc.string({ maxLength: 8 }),
);
const anyDescription = fc
  .array(piece, { maxLength: 8 })
  .chain((pieces) => fc.constantFrom(pieces.join(' '), pieces.join('')));
const seeded = { seed: 7, numRuns: 1000 };

describe('categorise', () => {
  it.each([
    ['IFOOD*ABC', 'delivery'],
    ['IFD*CANTINA DA NONA', 'delivery'],
    ['UBER *TRIP', 'ride'],
    ['UBER *EATS', 'delivery'],
    ['99*POP 12Mar', 'ride'],
    ['MP*PADARIA', 'bakery'],
    ['MERCADOPAGO*JOSEDASILVA', 'outros'],
    ['MERCADOLIVRE*3PRODUTOS', 'marketplace'],
    ['MERCADO BOM PRECO', 'supermarket'],
    ['GOOGLE *YouTubePremium', 'streaming'],
    ['Amazon Prime Canais', 'streaming'],
    ['Drogaria São João 042', 'pharmacy'],
    ['DROGASIL1234', 'pharmacy'],
    ['RESTAURANTE DO POSTO', 'restaurant'],
    ['POSTO CARREFOUR', 'fuel'],
    ['CLINICA VETERINARIA AUAU', 'pet'],
    ['BARBEARIA DO ZE', 'beauty'],
    ['PAG*BarDoZe', 'bar'],
    ['PG *NOVAPADARIAESTRELA', 'bakery'],
    ['IRMAOS TAVARES SUPERMER', 'supermarket'],
    ['ESTRELA DO SUL CHURRASCAR  CURITIBA BR', 'restaurant'],
    ['DEB AUT CLARO', 'telecom'],
    ['SALAO RIO CLARO', 'beauty'],
    ['PAGTO BOLETO COND ED AURORA', 'condo'],
    ['PIX ENVIADO MARIA SOUZA ALUGUEL', 'rent'],
    ['TARIFA PACOTE SERVICOS', 'bank-fee'],
    ['JUROS CHEQUE ESPECIAL', 'interest'],
    ['PAGAMENTO DE FATURA', 'transferencias'],
    ['FATURA VIVO FIBRA', 'telecom'],
    ['PAG FATURA ENEL', 'electricity'],
    ['PAGTO FATURA CARTAO CARREFOUR', 'transferencias'],
    ['APLICACAO CDB', 'transferencias'],
    ['XPTO 123', 'outros'],
    ['', 'outros'],
  ])('reads %s as %s', (description, label) => expect(labelOf(description)).toBe(label));

  it.each([
    'PIX ENVIADO MARISA BARBOSA',
    'PIX ENVIADO CARLOS RENNER',
    'PIX ENVIADO ZULEIDE PAES SALGADO',
    'TED ANA PARK',
    'PIX TRANSF JOANA DE SA12/05',
    'PIX ENVIADO UBERLAN VARGAS PASTELLI',
    'Transferência enviada pelo Pix - Zuleide Luz - •••.111.222-•• - MERCADO PAGO IP LTDA. (0323) Agência: 1 Conta: 2-3',
  ])('finds no shop in the name of %s', (description) => expect(labelOf(description)).toBe('transferencias'));

  it.each([
    'COMPOSTO ORGANIZADO',
    'BARBOSA E FILHOS',
    'XPTO UBERLANDIA',
    'XPTO RIO CLARO',
    'VARGAS E VIEGAS',
  ])('finds no trade inside %s', (description) => expect(labelOf(description)).toBe('outros'));

  it('takes salary only as a credit to an account', () => {
    expect(labelOf('PAGTO SALARIO', { direction: 'in' })).toBe('salario');
    expect(labelOf('ACME LTDA', { direction: 'in', nature: 'salary' })).toBe('salario');
    expect(labelOf('PAGTO SALARIO')).toBe('outros');
  });

  it("follows the bank's type", () => {
    expect(labelOf('FUNDO SHOPPING', { nature: 'investment' })).toBe('transferencias');
    expect(labelOf('MENSALIDADE', { nature: 'fee' })).toBe('bank-fee');
    expect(labelOf('XPTO', { nature: 'utility' })).toBe('moradia');
    expect(labelOf('ZULEIDE TAVARES', { nature: 'transfer' })).toBe('transferencias');
  });

  it('ranks a sure word, an exact code, a guess and a catch-all code in that order', () => {
    expect(labelOf('DROGARIA CENTRAL', { mcc: 5411 })).toBe('pharmacy');
    expect(labelOf('SUPERLEGAL', { mcc: 5945 })).toBe('store');
    expect(labelOf('NOVAPADARIA', { mcc: 5999 })).toBe('bakery');
    expect(labelOf('XPTO', { mcc: 5999 })).toBe('store');
  });

  it('gives a kind only with its own category, for any text', () => {
    fc.assert(
      fc.property(anyDescription, (description) => {
        const { categoryId, merchantKind } = read(description);
        return merchantKind === null || MERCHANT_KINDS[merchantKind].categoryId === categoryId;
      }),
      seeded,
    );
  });
});

describe('the vocabulary', () => {
  it('gives each spelling one meaning', () => {
    const meanings = new Map(TERMS.map((term) => [term.letters, term.meaning?.categoryId]));
    const clashes = TERMS.filter(
      (term) => !term.letters || meanings.get(term.letters) !== term.meaning?.categoryId,
    );
    expect(clashes.map((term) => term.letters)).toEqual([]);
  });

  it('recognises every brand by each of its aliases', () => {
    const missed = BRANDS.flatMap(({ kind, aliases }) => aliases.filter((alias) => labelOf(alias) !== kind));
    expect(missed).toEqual([]);
  });
});

describe('merchantOf', () => {
  it.each([
    ['IFOOD*ABC', 'IFOOD'],
    ['IFD*XYZ LANCHES', 'IFOOD'],
    ['MP*PADARIA', 'PADARIA'],
    ['PIX ENVIADO JOAO SILVA 12/05', 'JOAO SILVA'],
    ['Pix enviado - ***.111.222-** - João Silva', 'JOAO SILVA'],
    ['Compra com Cartão - 03/02 10:15 PAG*Açougue Boi', 'ACOUGUE BOI'],
    ['NETFLIX.COM', 'NETFLIX'],
    ['Loja Azul - Parcela 2/10', 'LOJA AZUL'],
    ['ESTORNO DE COMPRA LOJA AZUL', 'LOJA AZUL'],
    ['ALUGUEL REF. MARÇO/2026', 'ALUGUEL'],
    ['ENERGIA SUL 2026-05 A81F3C', 'ENERGIA SUL'],
    ['13º SALARIO ACME', 'DECIMO TERCEIRO SALARIO ACME'],
    ['99 TAXI', '99 TAXI'],
    ['PIX ENVIADO 12/05', 'PIX ENVIADO'],
    ['***', '***'],
  ])('takes %s to %s', (description, merchant) => expect(merchantOf(description)).toBe(merchant));
});

describe('searchTextOf', () => {
  it.each([
    ['IFD*Pão & Cia.', 'ifd pao cia ifood'],
    ['IFOOD*ABC', 'ifood abc'],
    ['MERCADOLIVRE*LOJA', 'mercadolivre loja mercado livre'],
    ['PIX ENVIADO MAX SILVA', 'pix enviado max silva'],
  ])('takes %s to %s', (description, text) => expect(searchTextOf(description)).toBe(text));
});

describe('ruleMatcher', () => {
  it('matches whole words in any case, and the newest rule wins', () => {
    const match = ruleMatcher([
      { matchText: 'XYZ LANCHES', categoryId: 'lazer' },
      { matchText: 'IFOOD', categoryId: 'restaurantes' },
      { matchText: 'BAR', categoryId: 'compras' },
    ]);
    expect(match('Ifood *Abc')).toBe('restaurantes');
    expect(match('IFD*Abc')).toBe('restaurantes');
    expect(match('Ifood *Xyz Lanches')).toBe('lazer');
    expect(match('Bár do Zé')).toBe('compras');
    expect(match('BARBEARIA')).toBeUndefined();
  });

  it('always matches the description that the rule was made from', () => {
    fc.assert(
      fc.property(anyDescription, (description) => {
        const matchText = merchantOf(description);
        return matchText !== '' && ruleMatcher([{ matchText, categoryId: 'lazer' }])(description) === 'lazer';
      }),
      seeded,
    );
  });
});
