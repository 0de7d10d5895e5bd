import { stories } from './stories/play.ts';

stories(`
A booked salary is the month's salary: 1000 + 3100
  account aurora
  03-27 04-27 05-27 +3000 SALARIO ACME | FOLHA_PAGAMENTO party=employer
  06-26 +3100 CREDITO AGENDADO | FOLHA_PAGAMENTO party=employer scheduled
  see projection 4100

A booked instalment is owed once: 1000 - 300
  account aurora
  03-25 -300 MOVEIS REAL parc 01/06 | BOLETO
  04-25 -300 MOVEIS REAL parc 02/06 | BOLETO
  05-25 -300 MOVEIS REAL parc 03/06 | BOLETO
  06-25 -300 MOVEIS REAL parc 04/06 | BOLETO scheduled
  see projection 700

A booked bare boleto of a series' amount and day is that series: 1000 - 700
  account aurora
  03-25 04-25 05-25 -700 PAG BOLETO CONDOMINIO IPE | BOLETO
  06-25 -700 PAGAMENTO AGENDADO | BOLETO scheduled
  see projection 300

A booked monthly move to the user's other bank moves nothing
  account aurora
  03-25 04-25 05-25 -400 PIX ENVIADO | party=self
  06-25 -400 PIX AGENDADO | party=self scheduled
  account litoral
  03-25 04-25 05-25 +400 PIX RECEBIDO | party=self
  see projection 2000

Equal monthly moves to a linked and an unlinked own account are told apart: 2000 - 500
  account aurora
  03-10 04-10 05-10 06-10 -500 PIX ENVIADO | party=self
  03-25 04-25 05-25 -500 PIX ENVIADO | party=self
  account litoral
  03-10 04-10 05-10 06-10 +500 PIX RECEBIDO | party=self
  see projection 1500

Monthly parking and a monthly bank fee are series: 1000 - 250 - 39.90
  account aurora
  03-24 04-24 05-25 -250 ESTAPAR MENSALISTA | BOLETO
  03-25 04-27 05-25 -39.90 TARIFA PACOTE | PACOTE_TARIFA_SERVICOS
  see projection 710.1

Instalments on an account end with their last: 1000 - 150
  account aurora
  03-25 -300 BOLETO MOVEIS REAL parc 01/03 | BOLETO
  04-25 -300 BOLETO MOVEIS REAL parc 02/03 | BOLETO
  05-25 -300 BOLETO MOVEIS REAL parc 03/03 | BOLETO
  03-26 -150 EMPRESTIMO PARCELA 9 DE 12 | OPERACAO_CREDITO
  04-26 -150 EMPRESTIMO PARCELA 10 DE 12 | OPERACAO_CREDITO
  05-26 -150 EMPRESTIMO PARCELA 11 DE 12 | OPERACAO_CREDITO
  03-27 -70 CARNE LOJA UNIAO (4/6) | BOLETO
  04-27 -70 CARNE LOJA UNIAO (5/6) | BOLETO
  05-27 -70 CARNE LOJA UNIAO (6/6) | BOLETO
  see projection 850

Instalments that come in end with their last too
  account aurora
  03-25 +500 PIX RECEBIDO VENDA MOTO parc 01/03 | party=friend
  04-25 +500 PIX RECEBIDO VENDA MOTO parc 02/03 | party=friend
  05-25 +500 PIX RECEBIDO VENDA MOTO parc 03/03 | party=friend
  see projection 1000

A date in the text is no last instalment: 1000 - 99
  account aurora
  03-05 -99 ACADEMIA FORMA 05/03 | BOLETO
  04-05 -99 ACADEMIA FORMA 05/04 | BOLETO
  05-05 -99 ACADEMIA FORMA 05/05 | BOLETO
  today 06-02
  see projection 901

Moves to an investment and to an unlinked own account lower it, and are not spent: 1000 - 300 - 200
  account aurora
  03-25 04-25 05-25 -300 APLICACAO TESOURO | APLICACAO_FINANCEIRA
  03-26 04-26 05-26 -200 PIX ENVIADO | party=self
  see projection 500, spent 2026-05 0

A monthly move to the user's other bank lowers it only while that bank is not counted
  account aurora
  03-25 04-25 05-25 -400 PIX ENVIADO | party=self
  account litoral
  03-25 04-25 05-25 +400 PIX RECEBIDO | party=self
  link aurora
  see projection 600
  link litoral
  see projection 2000
  expire litoral
  sync 06-19
  see projection 600

This month's move has left one bank and not reached the other: it is not expected again
  account aurora
  03-18 04-18 05-18 06-18 -400 PIX ENVIADO | party=self
  account litoral
  03-18 04-18 05-18 +400 PIX RECEBIDO | party=self
  see projection 2000

A monthly deposit in linked savings, typed as an investment on one leg, moves nothing
  account aurora
  03-05 04-05 05-05 -400 APLICACAO POUPANCA | APLICACAO_FINANCEIRA
  account aurora/savings
  03-05 04-05 05-05 +400 DEPOSITO | DEPOSITO
  see projection 2000

A ported salary is expected once: 2000 + 3000
  account aurora
  03-25 04-24 05-25 +3000 SALARIO ACME | FOLHA_PAGAMENTO party=employer
  03-25 04-24 05-25 -3000 PORTABILIDADE | PORTABILIDADE_SALARIO
  account litoral
  03-25 04-24 05-25 +3000 SALARIO PORTADO | PORTABILIDADE_SALARIO
  see projection 5000, spent 2026-05 0

So it is when the first bank shows no outgoing leg
  account aurora
  03-25 04-24 05-25 06-25 +3000 SALARIO ACME | FOLHA_PAGAMENTO party=employer
  account litoral
  03-25 04-24 05-25 06-25 +3000 PORTABILIDADE SALARIO | PORTABILIDADE_SALARIO
  see projection 5000
  sync 06-26
  see projection 2000, income 3000

And when the first bank has expired: 1000 + 3000
  account aurora
  03-25 04-24 05-25 +3000 SALARIO ACME | FOLHA_PAGAMENTO party=employer
  account litoral
  03-25 04-24 05-25 +3000 PORTABILIDADE SALARIO | PORTABILIDADE_SALARIO
  expire aurora
  sync 06-19
  see projection 4000

A scheduled row takes its series' place under another wording: 1000 - 730 + 500
  account aurora
  03-25 04-25 05-25 -700 PAG BOLETO CONDOMINIO IPE | BOLETO
  06-26 -730 AGENDAMENTO CONDOMINIO IPE | BOLETO scheduled
  06-30 +500 TED AGENDADA CLIENTE | TED scheduled
  07-01 -90 PIX AGENDADO | scheduled
  see projection 770, spent 0, rows 0

Next month's booking does not pay this month's late fee: 1000 - 600
  account aurora
  03-10 04-10 05-10 -600 COLEGIO HORIZONTE | BOLETO
  07-10 -600 COLEGIO HORIZONTE | BOLETO scheduled
  see projection 400

A booking that the bank still lists is owed until the month ends, however late: 1000 - 150
  account aurora
  06-05 -150 BOLETO IPVA | BOLETO scheduled
  see projection 850
  sync 07-01
  see projection 1000

A booking paid late with a fine, and still listed, is not owed again
  account aurora
  06-12 -150 BOLETO IPVA | BOLETO scheduled
  06-17 -153.20 BOLETO IPVA | BOLETO
  see projection 1000, spent 153.2

Weekly bookings to one person are each owed, though last week's is paid: 1000 - 150 - 150
  account aurora
  06-11 -150 PIX ENVIADO ROSA | party=friend
  06-18 06-25 -150 PIX AGENDADO ROSA | scheduled party=friend
  see projection 700

A cancelled booking goes
  account aurora
  06-25 -150 PIX AGENDADO ROSA | scheduled until=06-19
  see projection 850
  sync 06-19
  see projection 1000

A booked move to linked savings changes no total; to the user's CPF elsewhere it does: 2000 - 100
  account aurora
  06-25 -400 TRANSF PARA POUPANCA | TRANSFERENCIA_MESMA_INSTITUICAO scheduled
  06-26 -100 PIX AGENDADO | scheduled party=self
  account aurora/savings
  see projection 1900

An unlinked card's steady bill is a series beside a linked card: 1000 - 910
  account aurora
  03-25 04-25 -900 PAGAMENTO FATURA NUBANK | BOLETO
  05-25 -910 PAGAMENTO FATURA NUBANK | BOLETO
  card aurora paid-until=06-30
  05-15 -300 MAGALU
  see projection 90, spent 2026-05 1210

At 23:30 on the last day a late fee is still owed; the next day only July's is
  account aurora
  03-10 04-10 05-10 -600 COLEGIO HORIZONTE | BOLETO
  03-02 04-02 05-02 06-02 -100 UNIMED | BOLETO
  today 06-30 23:30
  see projection 400
  today 07-01 00:30
  see projection 900
`);
