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
`);
