import { stories } from './stories/play.ts';

stories(`
Two cards: an unpaid closed bill and an open one due this month: 1000 - 300 - 450
  account aurora
  card aurora/Gold closes=13 due=20 paid-until=05-31
  04-20 05-20 -300 MAGALU
  06-15 -70 DROGASIL
  card litoral/Blue closes=21 due=28 paid-until=05-31
  05-10 -80 RENNER
  06-10 -450 DECOLAR
  see projection 250, unpaid Gold 300, open Gold 70, open Blue 450, due Blue 2026-06-28

A card that closes in one month and is due in the next: 1000 - 500
  account aurora
  card aurora closes=28 due=5 paid-until=05-31
  04-10 -100 RENNER
  05-10 -500 MAGALU
  05-30 -60 DROGASIL
  today 06-02
  see projection 500, unpaid 500, open 60, due 2026-07-05

The same, at a bank whose forecast is the closing month, with instalments listed ahead
  account aurora
  card aurora closes=28 due=5 paid-until=06-30 closing-forecast
  05-10 -100 MAGALU | times=5 listed
  06-10 -60 DROGASIL
  see projection 1000, open 160, due 2026-07-05, spent 60, spent 2026-05 200

Due on the 31st is due on 28 February, then on 31 March
  account aurora
  card aurora closes=21 due=31 paid-until=12-31
  2025-12-10 -90 RENNER
  01-10 -100 MAGALU
  02-10 -200 DECOLAR
  03-10 -300 KALUNGA
  today 02-15
  see projection 800, due 2026-02-28
  sync 03-15
  see projection 700, due 2026-03-31

December's open bill is due in January
  account aurora
  card aurora paid-until=12-31
  11-15 -100 MAGALU
  12-15 -700 DECOLAR
  today 12-31
  see projection 1000, open 700, due 2027-01-10
  sync 2027-01-01
  see projection 300

A remainder carried into the next closed bill is owed once: 1500 + 90 + 400
  account aurora balance=3000
  card aurora
  04-15 -2000 MAGALU
  05-10 +500 PAGAMENTO RECEBIDO | PAGAMENTO_FATURA
  05-20 -400 RENNER
  06-03 -90 JUROS DO ROTATIVO | OPERACOES_CREDITO_CONTRATADAS_CARTAO
  today 06-06
  see projection 1010, unpaid 1990, open 0, spent 90

An overdue bill from last month and the open one are both owed: 1000 - 300 - 200
  account aurora
  card aurora closes=19 due=26
  05-10 -400 MAGALU
  05-26 +100 PAGAMENTO RECEBIDO | PAGAMENTO_FATURA
  06-05 -200 RENNER
  see projection 500, unpaid 300, open 200

Two part payments that reach the total pay the bill
  account aurora
  06-05 -300 PAGAMENTO FATURA CARTAO | CARTAO
  06-09 -600 PAGAMENTO FATURA CARTAO | CARTAO
  card aurora
  05-15 -900 MAGALU
  06-05 +300 PAGAMENTO RECEBIDO | PAGAMENTO_FATURA
  06-09 +600 PAGAMENTO RECEBIDO | PAGAMENTO_FATURA
  see projection 1000, unpaid 0, open 0, spent 0

Two equal part payments are two: 900 - 300 - 300
  account aurora
  06-05 06-07 -300 PAGAMENTO FATURA CARTAO | CARTAO
  card aurora
  05-15 -900 MAGALU
  06-05 06-07 +300 PAGAMENTO RECEBIDO | PAGAMENTO_FATURA
  today 06-08
  see projection 700, unpaid 300, spent 0

An advance payment lowers the open bill: 800 - 300
  account aurora
  06-12 -300 PAGAMENTO ANTECIPADO FATURA | CARTAO
  card aurora closes=19 due=26 paid-until=05-31
  05-10 -90 RENNER
  06-05 -800 MAGALU
  06-12 +300 PAGAMENTO RECEBIDO | PAGAMENTO_FATURA
  see projection 500, open 500, spent 800
  sync 06-21
  see projection 500, unpaid 500, open 0

Paying more than the closed bill lowers the open one: 250 - 100
  account aurora
  06-10 -1000 PAGAMENTO FATURA CARTAO | CARTAO
  card aurora
  05-15 -900 MAGALU
  06-06 -250 RENNER
  06-10 +1000 PAGAMENTO RECEBIDO | PAGAMENTO_FATURA
  see unpaid 0, open 150, spent 250

A payment that has left the account and that the card does not show yet is counted once
  account litoral
  06-10 -913.47 PAG BOLETO BANCO AURORA SA | BOLETO
  card aurora
  05-15 -913.47 MAGALU
  06-12 +913.47 PAGAMENTO RECEBIDO | PAGAMENTO_FATURA
  today 06-10
  see projection 1000, spent 0
  sync 06-13
  see projection 1000, spent 0, unpaid 0, open 0

A payment that only the bill lists is no spending
  account aurora
  06-10 -900 PAGTO ELETRON COBRANCA | BOLETO
  card aurora
  05-15 -900 MAGALU
  06-10 +900 PAGAMENTO RECEBIDO | PAGAMENTO_FATURA no-line
  see projection 1000, spent 0, unpaid 0

A bill paid by PIX to a company with another name is no spending
  account litoral
  06-10 -900 PIX ENVIADO BRX PAGAMENTOS SA | party=company
  card aurora paid-until=06-30
  05-15 -900 MAGALU
  see spent 0

A PIX to a friend of the bill's amount on its day is spending, with or without the bill's own payment
  account aurora
  06-10 -900 PIX ENVIADO JOAO SOUZA | party=friend
  06-10 -900 PAGAMENTO FATURA CARTAO | CARTAO
  05-10 -500 PIX ENVIADO JOAO SOUZA
  card aurora paid-until=06-30
  04-15 -500 RENNER
  05-15 -900 MAGALU
  see spent 900, spent 2026-05 1400

A school's boleto of the unpaid bill's amount does not pay it: 1000 - 900
  account aurora
  06-05 -900 PAG BOLETO COLEGIO HORIZONTE | BOLETO
  card aurora
  05-15 -900 MAGALU
  today 06-06
  see projection 100, spent 900, unpaid 900

Of two equal bills, only the one that is paid is gone
  account aurora
  06-08 -500 PAGAMENTO FATURA CARTAO | CARTAO
  card aurora/Gold
  05-15 -500 MAGALU
  card aurora/Blue
  05-16 -500 RENNER
  06-08 +500 PAGAMENTO RECEBIDO | PAGAMENTO_FATURA
  today 06-09
  see projection 500, unpaid Gold 500, unpaid Blue 0, spent 0

Another bank's card, paid while the linked bill is unpaid, is spending and pays nothing of it
  account aurora
  06-05 -400 PAGAMENTO FATURA CARTAO OUTRO BANCO | BOLETO
  card aurora
  05-15 -900 MAGALU
  today 06-06
  see spent 400, unpaid 900, projection 100

Linking the card turns its payment from spending into nothing, and revoking turns it back
  account litoral
  06-10 -900 PAG BOLETO BANCO AURORA SA | BOLETO
  card aurora paid-until=06-30
  05-15 -900 MAGALU
  06-12 -50 DROGASIL
  link litoral
  see spent 900
  link aurora
  see spent 50, spent 2026-05 900
  revoke aurora
  see spent 900, spent 2026-05 0, cards 0

The payment of a bill older than the card's data is spending, and no series: 1000 - 880
  account aurora
  03-10 04-10 05-10 -900 DEB AUT FATURA CARTAO | CARTAO
  card aurora
  05-15 -880 MAGALU
  today 06-06
  see projection 120, spent 2026-04 900, spent 2026-05 1780

So it is when the card's first purchases come before it, and its first bill asks for them all
  account aurora
  05-10 -900 PAGAMENTO FATURA CARTAO | CARTAO
  card aurora
  05-06 -1200 MAGALU
  today 06-06
  see spent 2026-05 2100, unpaid 1200

A card shared without its transactions has no open bill, and its payment is the only trace
  account litoral
  06-10 -900 PAG BOLETO BANCO AURORA SA | BOLETO
  card aurora paid-until=06-30
  05-15 -900 MAGALU
  link litoral
  link aurora cards
  see spent 900, open unknown, projection 1000

After a card's consent expires, old payments stay out and new ones are spending
  account litoral
  06-10 -900 PAGAMENTO FATURA AURORA | BOLETO
  07-10 -700 PAGAMENTO FATURA AURORA | BOLETO
  card aurora paid-until=07-31
  05-15 -900 MAGALU
  06-25 -700 DECOLAR
  expire aurora
  sync 07-12
  see spent 700, spent 2026-06 0, cards 0

A booked payment of an expired bank's card is still owed: 1000 - 900
  account litoral
  06-10 -900 PAGAMENTO FATURA AURORA | BOLETO scheduled
  card aurora
  05-15 -900 MAGALU
  today 06-05
  see projection 100
  expire aurora
  sync 06-06
  see projection 100

A booked payment stands in for an open bill that is not shared: 1000 - 640
  account litoral
  06-26 -640 PAGAMENTO FATURA AURORA | BOLETO scheduled
  card aurora closes=19 due=26 paid-until=05-31
  05-10 -90 RENNER
  link litoral
  link aurora cards
  see projection 360

A bill, its booked direct debit and its look-alike series are one event: 1000 - 800
  account aurora
  03-10 04-10 05-10 -800 DEB AUT FATURA CARTAO | CARTAO
  06-10 -800 DEB AUT FATURA CARTAO | CARTAO scheduled
  card aurora paid-until=05-31
  02-12 -800 MAGALU
  03-18 -800 DECOLAR
  04-25 -800 KALUNGA
  05-15 -800 RENNER
  today 06-06
  see projection 200

A boleto booked for the bill under the issuer's legal name is the bill: 1000 - 812.35
  account litoral
  06-10 -812.35 PAG BOLETO BRX FINANCEIRA SA | BOLETO scheduled
  card aurora
  05-15 -812.35 MAGALU
  today 06-06
  see projection 187.65

So is a PIX booked to the issuer for a round bill: 1000 - 800
  account litoral
  06-10 -800 PIX AGENDADO BANCO AURORA | scheduled party=company
  card aurora
  05-15 -800 MAGALU
  today 06-06
  see projection 200
`);
