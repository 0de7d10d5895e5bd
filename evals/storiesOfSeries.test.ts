import { stories } from './stories/play.ts';

stories(`
Amounts exactly 10% from their median recur, at the latest one: 1000 - 110
  account aurora
  03-25 -90 VIVO FIBRA | BOLETO
  04-25 -100 VIVO FIBRA | BOLETO
  05-25 -110 VIVO FIBRA | BOLETO
  03-26 04-26 -200 CLUBE PINHEIROS | BOLETO
  05-26 -220.01 CLUBE PINHEIROS | BOLETO
  see projection 890

Accents, case, month names, dates and ids are no difference: 1000 - 700 - 120 - 80
  account aurora
  03-22 -700 Condomínio Ed. Ipê ref março | BOLETO
  04-22 -700 CONDOMINIO ED IPE REF ABRIL | BOLETO
  05-22 -700 Condominio Ed. Ipe ref. maio | BOLETO
  03-23 -120 PIX ENVIADO 23/03 PROF CARLA E8812A7731
  04-23 -120 PIX ENVIADO 23/04 PROF CARLA E1290B0042
  05-23 -120 PIX ENVIADO 23/05 PROF CARLA E5521C9918
  03-24 -80 DEB AUT SEGURO VIDA MAR/26 000123 | CONVENIO_ARRECADACAO
  04-24 -80 DEB AUT SEGURO VIDA ABR/26 000456 | CONVENIO_ARRECADACAO
  05-24 -80 DEB AUT SEGURO VIDA MAI/26 000789 | CONVENIO_ARRECADACAO
  see projection 100

One counterparty under three texts is a series; one bare text to three people is not: 1000 - 900
  account aurora
  03-25 -900 PIX ENVIADO ALUGUEL | party=landlord
  04-25 -900 PIX TRANSF JOSE R | party=landlord
  05-25 -900 TED APTO 12 | TED party=landlord
  03-27 -50 PIX ENVIADO | party=friend
  04-27 -50 PIX ENVIADO | party=company
  05-27 -50 PIX ENVIADO | party=employer
  see projection 100

A month skipped, scattered days and a series that ended in April are no series
  account aurora
  02-25 03-25 05-25 -100 SMART FIT | BOLETO
  03-02 04-17 05-29 -150 BARBEARIA DO LEO
  02-20 03-20 04-20 -400 CURSO DE INGLES | BOLETO
  see projection 1000

Rent stands out among small PIX to the same person, and a raise of 30% settles it
  account aurora
  03-15 04-15 05-15 -500 PIX ENVIADO MARIA LIMA | party=friend
  03-03 04-09 05-21 -35 PIX ENVIADO MARIA LIMA | party=friend
  03-28 04-27 -62 PIX ENVIADO MARIA LIMA | party=friend
  06-15 -650 PIX ENVIADO MARIA LIMA | party=friend
  today 06-12
  see projection 500
  sync 06-16
  see projection 1000

Half and twice settle, a centavo beyond does not: 1000 - 300 - 400
  account aurora
  03-15 04-15 05-15 -100 ESCOLA ALFA | BOLETO
  06-15 -50 ESCOLA ALFA | BOLETO
  03-15 04-15 05-15 -200 UNIMED | BOLETO
  06-15 -400 UNIMED | BOLETO
  03-15 04-15 05-15 -300 CONSORCIO HONDA | BOLETO
  06-15 -149.99 CONSORCIO HONDA | BOLETO
  03-15 04-15 05-15 -400 IMOBILIARIA SOL | BOLETO
  06-15 -800.01 IMOBILIARIA SOL | BOLETO
  see projection 300

Ten days early settles and eleven does not: 1000 - 200
  account aurora
  03-26 04-26 05-26 06-16 -100 ESCOLA ALFA | BOLETO
  03-26 04-26 05-26 06-15 -200 UNIMED | BOLETO
  see projection 800

Paid three weeks late, with a fine, is paid
  account aurora
  03-05 04-05 05-05 -600 COLEGIO HORIZONTE | BOLETO
  06-27 -618.40 COLEGIO HORIZONTE | BOLETO
  today 06-28
  see projection 1000

May's rent, paid on 2 June, leaves June's owed: 1000 - 800
  account aurora
  02-28 03-28 04-28 06-02 -800 PIX ENVIADO ALUGUEL | party=landlord
  see projection 200

So does May's rent paid two weeks late: 1000 - 800
  account aurora
  02-25 03-25 04-25 06-09 -800 PIX ENVIADO ALUGUEL | party=landlord
  see projection 200

A fee paid two weeks late last month is still a series: 1000 - 600
  account aurora
  02-10 03-10 04-10 05-25 -600 COLEGIO HORIZONTE | BOLETO
  today 06-05
  see projection 400

The salary of the 30th came on Monday 1 June, and June's is still to come: 1000 + 3000
  account aurora
  01-30 02-27 03-30 04-30 06-01 +3000 SALARIO ACME | FOLHA_PAGAMENTO party=employer
  see projection 4000

Rent paid early twice in a row is owed again in August: 1000 - 800
  account aurora
  04-01 05-01 06-01 06-30 -800 PIX ENVIADO ALUGUEL | party=landlord
  today 07-01
  see projection 1000
  sync 08-01
  see projection 200

January's rent paid on 29 December is not owed in the new year, and the salary is: 1000 + 3000
  account aurora
  10-05 11-05 12-05 12-29 -800 PIX ENVIADO ALUGUEL | party=landlord
  10-07 11-09 12-07 +3000 SALARIO ACME | FOLHA_PAGAMENTO party=employer
  today 2027-01-02
  see projection 4000

Income five business days late is expected, Corpus Christi aside, and six is not
  account aurora
  03-02 04-02 05-02 +2000 PIX RECEBIDO INQUILINO | party=friend
  today 06-10
  see projection 3000
  sync 06-11
  see projection 1000

Carnaval is no business day: due on 10 February, five end on the 19th
  account aurora
  2025-11-10 2025-12-10 01-10 +2000 PIX RECEBIDO INQUILINO | party=friend
  today 02-19
  see projection 3000
  sync 02-20
  see projection 1000

The fifth business day of June is the 8th, so the salary is expected until the 15th
  account aurora
  03-06 04-08 05-08 +3000 SALARIO ACME | FOLHA_PAGAMENTO party=employer
  today 06-15
  see projection 4000
  sync 06-16
  see projection 1000

What falls on the 30th or 31st falls on 28 February: 1000 - 300 - 200
  account aurora
  2025-11-30 2025-12-31 01-31 -300 ESCOLA ALFA | BOLETO
  2025-11-30 2025-12-30 01-30 -200 UNIMED | BOLETO
  today 02-20
  see projection 500

The last business day's salary is expected on that day, and once: 1000 + 3000
  account aurora
  02-27 03-31 04-30 05-29 06-30 +3000 SALARIO ACME | FOLHA_PAGAMENTO party=employer
  today 06-01
  see projection 4000
  sync 06-30
  see projection 1000

Salary and advance of equal size are both expected, then one: 1000 + 2000 + 2000
  account aurora
  03-06 04-08 05-08 06-08 +2000 SALARIO ACME | FOLHA_PAGAMENTO party=employer
  03-20 04-20 05-20 +2000 SALARIO ACME | FOLHA_PAGAMENTO party=employer
  today 06-02
  see projection 5000
  sync 06-12
  see projection 3000

The advance came and the salary did not: only the salary is dropped
  account aurora
  03-05 04-05 05-05 +3000 FOLHA ACME | FOLHA_PAGAMENTO party=employer
  03-20 04-20 05-20 06-19 +2000 FOLHA ACME | FOLHA_PAGAMENTO party=employer
  today 06-19
  see projection 1000

Two children's fees on one day are two, and one is paid: 1000 - 400
  account aurora
  03-15 04-15 05-15 06-15 -400 COLEGIO HORIZONTE | BOLETO
  03-15 04-15 05-15 -400 COLEGIO HORIZONTE | BOLETO
  see projection 600

The thirteenth salary is not December's pay, nor expected in January
  account aurora
  09-28 10-28 11-27 12-28 +4000 SALARIO ACME | FOLHA_PAGAMENTO party=employer
  11-30 12-18 +2000 13 SALARIO ACME | FOLHA_PAGAMENTO party=employer
  today 12-19
  see projection 5000
  sync 2027-01-04
  see projection 5000

A pending payment settles its series
  account aurora
  03-18 04-18 05-18 -300 UNIMED | BOLETO
  06-18 -300 UNIMED | BOLETO pending
  see projection 1000, spent 300

Rent paid this month from the other bank is paid
  account aurora
  03-15 04-15 05-15 -800 PIX ENVIADO ALUGUEL | party=landlord
  account litoral
  06-15 -800 Transferência enviada pelo Pix - José | party=landlord
  see projection 2000

A weekly market and a daily bakery are no series
  account aurora
  03-07 03-14 03-21 03-28 04-04 04-11 04-18 04-25 05-02 05-09 05-16 05-23 05-30 06-06 -210 CARREFOUR | CARTAO
  03-03 03-09 03-20 03-25 04-02 04-10 04-21 04-24 05-04 05-12 05-20 05-26 -12 PANIF ZE | CARTAO
  see projection 1000

A platform's own subscription is a series among its rides: 1000 - 19.90
  account aurora
  03-25 04-25 05-25 -19.90 UBER *ONE | CARTAO
  03-02 03-09 03-20 04-03 04-11 04-27 05-05 05-16 05-29 06-17 -23.50 UBER *TRIP | CARTAO
  03-12 04-19 05-07 -14.10 UBER *TRIP | CARTAO
  see projection 980.1

A bare PIX to the landlord is settled by no PIX to someone else: 1000 - 900
  account aurora
  03-20 04-20 05-20 -900 PIX ENVIADO | party=landlord
  06-17 -900 PIX ENVIADO | party=friend
  see projection 100

Two policies with one insurer are two series, and the dearer one is paid: 1000 - 90
  account aurora
  03-15 04-15 05-15 06-17 -150 PORTO SEGURO | BOLETO party=company
  03-20 04-20 05-20 -90 PORTO SEGURO | BOLETO party=company
  see projection 910

A fee paid twice in a month is paid for this month only
  account aurora
  03-10 04-10 05-10 06-10 06-12 -600 COLEGIO HORIZONTE | BOLETO
  see projection 1000
  sync 07-02
  see projection 400

An extra payment in an earlier month does not hide the series: 1000 - 600
  account aurora
  03-25 04-25 05-25 -600 COLEGIO HORIZONTE | BOLETO
  04-03 -85 COLEGIO HORIZONTE | BOLETO
  05-12 -590 COLEGIO HORIZONTE | BOLETO
  see projection 400

Days that wander around the 22nd are steady: 1000 - 130
  account aurora
  03-19 04-25 05-22 -130 CLARO NET | BOLETO
  see projection 870

A subscription that moved from the account to the card takes no cash this month
  account aurora
  03-15 04-15 05-15 -55.90 NETFLIX.COM | CARTAO
  card aurora paid-until=06-30
  05-10 -10 MAGALU
  06-15 -55.90 NETFLIX.COM
  see projection 1000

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
