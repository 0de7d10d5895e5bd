/** Words that shape a question. A phrase may stand under several cues; the longest phrase at a place wins. */
export const GRAMMAR_CUES = {
  howMuch: `quanto, quanta, que tanto, qual tanto, que valor, quantos (reais|conto|contos|pila|pilas|pau|paus|mangos), a quantas, qual o tamanho`,
  howMany: `quantos, quantas, quantidade, numero de, [com] (que|qual) frequencia, qual a frequencia, (quanto|quanta|quantos|quantas) (vez|vezes), quantas (ocasioes|veiz)`,
  which: 'qual, quais, quem, (em|com|de) que',
  what: 'o que, no que, com o que, [o] que que',
  when: 'quando, [em|ate] (que|qual) (dia|data), qual [e|foi] (o dia|a data), data, quantos dias faltam, (faz|ha) quanto tempo',
  where: 'onde, cade, pra onde',
  how: 'como',
  why: 'por que, porque',
  /** What follows is the request. */
  tell: `[me] (diz|diga|dizer|dizes|informa|informe|informar|informasse|dissesse|mostra|mostre|mostrar|mostrasse|fala|fale|falar),
    me (conta|conte|contar|lembra|lembre|passa|passe|passar|manda|mande|mandar|ve|responde|responda|traz|traga|da|de|dar),
    (queria|quero|gostaria de|gostaria|preciso|precisava|desejo|desejaria|necessito|queremos) [muito|so] (saber|ver|conferir|consultar|verificar|entender|confirmar),
    ve, veja, confere, confira, verifica, verifique, verificar, consulte, calcula, calcule, calcular, puxa, checa, solicito,
    voce sabe, sabe me dizer, (faz|faca|fazer) (a|as) (conta|contas|soma), (soma|some) (ai|pra mim), queira informar, (saberia|sabe|sabes) [me] (dizer|informar), quisera saber, deixa eu ver, manda (ai|a real), solta (ai|o), (quero|queria|preciso|precisava) (do|da|dos|das), me (ajuda|ajude) a (ver|saber|entender|descobrir), descobre, levanta, levante, levantar`,
  /** Each opens a new clause. A reason is never part of the question. */
  aside: 'mas, porem, so que, entao, dai, enfim, por isso, ai eu, (acho|sinto|parece) que, estou achando que',
  reason: `porque, pois, ja que, visto que, uma vez que,
    [so] pra (eu|mim|gente) (saber|ver|ter|poder|me|conferir|anotar|colocar|fazer|passar|mostrar|lancar|botar|organizar|nao),
    [so] pra (saber|ver se|ter uma|poder|conferir|anotar), se nao for, a fim de, antes (de|que)`,
  /** What follows replaces what was just said. */
  correction: '[nao] (quer|quis) dizer, alias, digo, ou melhor, minto, nao (pera|perai|espera), corrigindo',
  /** What follows may name a filter. */
  preposition:
    'com, no, na, nos, nas, em, de, do, da, dos, das, pra, pro, pras, pros, pelo, pela, pelos, pelas, por, via, num, numa, ao, aos, sobre',
  determiner: `o, a, os, as, um, uma, uns, umas, meu, minha, meus, minhas, nosso, nossa, nossos, nossas, seu, dona, tal, esse, essa, este,
    esses, essas, estes, estas, aquele, aquela, aqueles, aquelas, nesse, nessa, neste, nesta, desse, dessa, deste, desta, naquele, naquela,
    daquele, daquela, nesses, nessas, algum, alguma, alguns, algumas, bendito, bendita, maldito, maldita, danado, danada, famoso`,
  and: 'e, nem, junto com, bem como, e tambem',
  or: 'ou, x, contra',
  not: 'nao, nunca',
  you: 'voce, (o senhor|a senhora), senhor, senhora',
  be: `foi, foram, deu, deram, esta, estao, ficou, ficaram, fica, era, veio, vieram, anda, andam, chegou, somou, somam, totalizou,
    totaliza, totalizam, estou, estava, fiz, fui, tive, teve, houve, rolou, bateu, estive, estivemos, montam, monta, perfaz, perfazem, importaram, importam, importou, atingiu, atingiram, alcancou, alcancaram, soma, resultou, encontra se, ficamos, fizemos, daria, dava`,
  except: `sem (contar|considerar|incluir|somar|botar|colocar|levar em conta) [com], tirando, tirante, exceto, excluindo, excetuando, descontando,
    desconsiderando, desconsidera, desconsidere, ignorando, ignora, ignore, exclui, exclua, salvo, afora, (com|a) excecao, nao (contando|incluindo|conta|inclui|considerando|considere),
    deixando de (fora|lado), retirando, removendo, (se [eu]|) tirar, que nao (seja|sejam|foi|e|for), alem, tudo menos, excetuando se, excluido, excluida, excluidos, excluidas,  abatendo, subtraindo, esquece, esquecendo, pulando, deixa de fora, sem (por|meter), sem (ser|usar|pegar), nao sendo, que nao (foram|fosse|seja de), menos o que, ressalvado, ressalvada, ressalvando, abstraindo, desprezando, omitindo, eliminando`,
  /** These exclude only when a name follows. */
  without: 'sem, fora, menos, tira, tire, depois (de|do|da)',
  /** Excludes the names before it. */
  setAside: 'de fora, a parte, de lado, nao (conta|entra|vale|contam|entram), fora da conta',
  only: 'so, somente, apenas, exclusivamente, especificamente',
  including: 'incluindo, contando [com], inclusive, inclui',
  all: `tudo, ao todo, no total, (no|em) geral, geral, tudo junto, juntos, juntas, juntando, somando, somados, somadas, todos, todas, ambos,
    no geralzao, de modo geral, consolidado`,
  each: 'cada, cada (um|uma), separado, separados, separadamente, respectivamente',
  other: 'outro, outra',
  both: '(os|nos|dos|as|nas|das) (2|dois|duas), ambos, ambas',
  /** Points back to something named before. */
  that: 'isso, nisso, disso, isto, nisto, aquilo, naquilo, ele, ela, eles, elas, nele, nela, neles, nelas, dele, dela, deles, delas, (nesse|naquele) (lugar|app|aplicativo|site), (nessa|essa|naquela) (brincadeira|loja|categoria), (essas|nessas) coisas',
  there: 'la, ali',
  thatTime:
    '(naquele|nesse|neste|aquele|desse|daquele|no mesmo|esse) (dia|periodo|intervalo|tempo), (naquele|aquele|daquele) (mes|ano|fim de semana), (naquela|aquela|daquela|nessa) (epoca|noite|data), (naquela|aquela|daquela) semana, de la pra ca, desde entao',
  before: `(mes|semana|dia|ano) (anterior|de antes|antes), anterior, antes disso, (o|a) (passado|passada)`,
  after: '(mes|semana|dia|ano) seguinte, seguinte',
  allTime: `desde (sempre|o inicio|o comeco), desde que (comecei|abri|conectei), na (vida|minha vida), de todos os tempos, [em] todo [o] (historico|periodo), no historico [todo]`,
  currency:
    'r$, reais, real, conto, contos, pila, pilas, pau, paus, mango, mangos, prata, pratas, reau, merreis, dinheiros',
  /** Filters that no tool has: a threshold, a time of day, a kind of day, an unnamed date. */
  unsupported: `(a|de|pela|na) (noite|manha|tarde|madrugada), (nos|aos|em) (fins|finais) de semana, (aos|nos) (sabados|domingos), (as|nas) (segundas|tercas|quartas|quintas|sextas),
    dias uteis, dia util, dias de semana, ferias, feriado, feriados, feriadao, aniversario, ultimos dias, ultimas semanas, esses dias, outro dia, verao, inverno,
    a vista, exterior, internacional, internacionais, pendente, pendentes, duplicada, duplicado, duplicadas, desde [que],  porcentagem, percentual, por cento, %,
    estorno, estornos, reembolso, reembolsos, cashback, devolucao, boleto, boletos, em especie, em dinheiro, no dinheiro, aproximacao, virtual, adicional, (segundo|segunda|terceiro|terceira) (maior|menor|mais), penultimo, penultima, (primeiro|primeira) (compra|gasto|vez|pagamento|pedido)`,
  /** Said of one's own transfers and bill payments, which are never spending anyway. */
  alreadyOut: `[o que] [eu] [mandei|transferi|passei] pra mim (mesmo|mesma), [transferencia|transferencias] entre [as] [minhas] [proprias] contas, pagamento (de|da|das) (fatura|faturas)`,
};
