// Entries are marked as in tradeWords.ts.

export const SALARY_TERMS = `salario, salarial, remuneracao, proventos, =vencimentos, folha de pagamento,
  folha pagamento, folha pgto, folha pagto, =folha, =fopag, pro labore, holerite, =ordenado, =ferias,
  decimo terceiro, =plr, rescisao, aposentadoria, beneficio inss, =inss, =beneficio, =adiantamento, =adto,
  bolsa estagio, =soldo, =honorarios, =sal, seguro desemprego, bolsa familia`;

/** Money that moves without buying anything: investments and card bill payments. */
export const MOVEMENT_TERMS = `aplicacao, =aplic, =apl, resgate, =resg, =res aplic, rendimento, =rend,
  =rendim, rentabilidade, remuneracao basica, remuneracao aplicacao, investimento, =invest, poupanca,
  =poup, =cdb, =rdb, =lci, =lca, =fii, tesouro direto, dividendos, =jcp, juros sobre capital,
  juros poupanca, caixinha, cofrinho, porquinho, rende facil, dinheiro guardado, dinheiro reservado,
  dinheiro retirado, dinheiro resgatado, =dtvm, =cctvm, nuinvest, binance, mercado bitcoin, foxbit,
  criptomoeda, previdencia, brasilprev, =vgbl, =pgbl, ?fatura, fatura cartao, fatura do cartao, pagamento recebido,
  pagamento efetuado obrigado, inclusao de pagamento, pagto cartao credito, pgto cartao credito,
  pagamento cartao credito, pagamento cartao de credito, pagamento de cartao de credito, gasto c credito,
  =itau visa, =itau mc, =itau black, itaucard, =ourocard, credicard, valor adicionado, ?pagamento efetuado`;

/** Phrases and names that contain a term and mean something else. */
export const NEUTRAL_TERMS = `mercado pago, mercpago, pagseguro, nu pagamentos, internet banking,
  =barbosa, =barbara, =bernardo, =marcelo, =modesto, =castelo, =amazonas, =amazonia, uberlandia, uberaba,
  =mercedes, =carneiro, =parana, =paulista, =paulo, =santa, =santo, =santos, =campo, =campos, =porto,
  =brasil, =brasilia, =centro, =central, =costa, =ferreira, =ferraz, =pereira, =oliveira, =salvador,
  =fortaleza, =natal, =grande, =salgado, =material, =nacional, =internacional, =espirito, =estacao,
  =instituto, =companhia, =servicos, =servico, =auto, =compra, =conta, =pagamento, =cartao, =credito,
  =debito, =transferencia, =deposito, =escolha, =pastor, =livramento, =postal, =banco, =composto, =preposto`;
