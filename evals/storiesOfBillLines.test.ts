import { stories } from './stories/play.ts';

stories(`
A subscription joins the bill due this month, once: 1000 - 55.90
  account aurora
  card aurora closes=19 due=26 paid-until=05-31
  03-15 04-15 05-15 06-15 -55.90 NETFLIX.COM
  today 06-10
  see projection 944.1, open 0
  sync 06-16
  see projection 944.1, open 55.9

Last month's charge is on the open bill, and this month's lands on the next: 1000 - 21.90
  account aurora
  card aurora closes=19 due=26 paid-until=05-31
  03-22 04-22 05-22 -21.90 SPOTIFY
  see projection 978.1

Instalments that have ended are no series, and running ones are owed once: 1000 - 70
  account aurora
  card aurora closes=19 due=26 paid-until=05-31
  03-10 -100 CASAS BAHIA | times=3
  03-12 -70 DECOLAR | times=6
  today 06-10
  see projection 930, open 70

An instalment that the bank lists only at closing is on the open bill, and not yet spent
  account aurora
  card aurora closes=19 due=26 paid-until=05-31
  05-10 -100 CASAS BAHIA | times=4 at-closing
  see projection 900, open 100, spent 0, rows 0

Two equal plans bought on one day are two
  card aurora paid-until=06-30
  05-10 -100 CASAS BAHIA | times=4 listed
  05-10 -100 CASAS BAHIA | times=4 listed
  see open 200, spent 200

A plan bought over a year ago is still on the open bill
  account aurora
  card aurora closes=19 due=26 paid-until=05-31
  2025-03-10 -100 FAST SHOP | times=18
  see open 100, projection 900, spent 2026-04 100

A purchase belongs to its own day, and to the bill that the bank put it on
  card aurora
  05-15 -100 RENNER
  05-31 -40 OUTBACK | at=22:30 posted=06-02
  06-02 -60 DROGASIL | posted=06-04
  06-03 -25 KALUNGA | bill=2026-07
  today 06-06
  see unpaid 140, open 85, spent 85, spent 2026-05 140

Across a closing, daily syncs double nothing
  account aurora
  card aurora paid-until=06-30
  04-20 -50 RENNER
  05-20 -100 MAGALU | times=3
  06-02 06-05 -30 DROGASIL
  today 06-01
  see open 100, projection 900
  daily 06-06
  see unpaid 130, open 130, projection 870, spent 160, rows 3

Cards 2.3.1: a closed bill, a part payment and a purchase after the closing: 1000 - 600
  account aurora
  06-06 -300 PAGAMENTO FATURA CARTAO | CARTAO
  card aurora 2.3.1 paid-until=05-31
  04-15 -100 RENNER
  05-15 -900 MAGALU
  06-05 -45 ESTACIONAMENTO ROTATIVO
  06-06 +300 PAGAMENTO RECEBIDO | PAGAMENTO_FATURA
  today 06-08
  see projection 400, unpaid 600, open 45, spent 45, income 0

Cards 2.3.1: instalments listed ahead, and a refund of the purchase type: 100 + 80 - 30
  account aurora
  card aurora 2.3.1 closes=19 due=26 paid-until=05-31
  04-10 -100 CASAS BAHIA | times=6 listed
  06-08 -80 RENNER
  06-12 +30 ESTORNO RENNER | PAGAMENTO
  see projection 850, open 150, due 2026-06-26, spent 50

Cards 2.3.1: a card that closes twelve days before it is due, paid at once
  account aurora
  card aurora 2.3.1 closes=28 due=10
  05-15 -900 MAGALU
  05-30 +900 PAGAMENTO RECEBIDO | PAGAMENTO_FATURA
  05-31 -70 RENNER
  today 06-02
  see projection 1000, unpaid 0, open 70, due 2026-07-10

A new card with no closed bill has an open one of unknown date
  account aurora
  card aurora
  06-10 -200 MAGALU
  see open 200, due null, projection 1000

A remainder that a line has put on the open bill is owed there only: 1000 - (300 + 12 + 200)
  account aurora
  card aurora closes=19 due=26
  05-10 -400 MAGALU
  05-26 +100 PAGAMENTO RECEBIDO | PAGAMENTO_FATURA
  05-27 -300 SALDO FATURA ANTERIOR | OPERACOES_CREDITO_CONTRATADAS_CARTAO
  05-27 -12 JUROS DO ROTATIVO | OPERACOES_CREDITO_CONTRATADAS_CARTAO
  06-05 -200 RENNER
  see projection 488, spent 2026-05 412

A bill paid late, with a fine on top, is no spending beyond what the card shows
  account litoral
  06-15 -918 PAG BOLETO BANCO AURORA SA | BOLETO
  card aurora
  05-15 -900 MAGALU
  06-15 -18 MULTA POR ATRASO | TARIFA
  06-15 +918 PAGAMENTO RECEBIDO | PAGAMENTO_FATURA
  see spent 18, unpaid 0, open 0

A store card's boleto names the store
  account litoral
  06-10 -431.27 PAG BOLETO CARREFOUR | BOLETO
  card aurora paid-until=06-30
  05-15 -431.27 MAGALU
  see spent 0

A debit purchase of the bill's amount, the bill being paid from an unlinked bank, is spending
  account litoral
  06-09 -200 COMPRA CARTAO DEBITO XPTO | CARTAO
  card aurora paid-until=06-30
  05-15 -200 MAGALU
  see spent 200

Money sent to the card's bank to pay it, and the payment, are both nothing
  account litoral
  06-10 -900 PIX ENVIADO BANCO AURORA | party=self
  account aurora
  06-10 +900 PIX RECEBIDO | party=self
  06-10 -900 DEB AUT FATURA CARTAO | CARTAO
  card aurora paid-until=06-30
  05-15 -900 MAGALU
  see spent 0, income 0, projection 2000, open 0

A pending payment of the bill is no spending, and is owed no more
  account aurora
  06-10 -900 PAGAMENTO FATURA CARTAO | CARTAO pending
  card aurora
  05-15 -900 MAGALU
  today 06-10
  see spent 0, projection 1000

A part payment from another bank that names the issuer counts before the card shows it: 900 - 400
  account litoral
  06-05 -400 PAG BOLETO BANCO AURORA SA | BOLETO
  card aurora
  05-15 -900 MAGALU
  today 06-06
  see spent 0, projection 500

Steady payments by boleto for bills that the card does not list are no series: 1000 - 880
  account litoral
  03-10 04-10 05-10 -900 PAG BOLETO BANCO AURORA SA | BOLETO
  card aurora
  05-15 -880 MAGALU
  today 06-06
  see projection 120

A month with no bill does not stop the open one
  account aurora
  card aurora closes=19 due=26 paid-until=05-31
  02-10 -90 RENNER
  06-10 -300 MAGALU
  see projection 700, open 300, due 2026-06-26

A refunded plan is not spent in any month
  card aurora paid-until=06-30
  05-10 -100 CASAS BAHIA | times=3
  06-12 +300 ESTORNO CASAS BAHIA | ESTORNO
  see spent 0, spent 2026-05 0

A card line that the bank withdraws from the open bill goes
  card aurora paid-until=06-30
  05-15 -10 MAGALU
  06-16 -70 DROGASIL | until=06-19
  06-17 -30 KALUNGA
  see open 100
  new-ids
  sync 06-19
  see open 30, spent 30, spent 2026-05 10

A refinanced bill is no longer owed
  account aurora
  card aurora
  05-15 -2000 MAGALU
  06-10 +300 PAGAMENTO RECEBIDO | PAGAMENTO_FATURA as=VALOR_PAGAMENTO_FATURA_PARCELADO
  see projection 1000, unpaid 0, open 0

Fees and IOF are spent and billed; a refund of last month's purchase lowers that month and the open bill
  card aurora paid-until=06-30
  05-15 -300 RENNER
  06-05 -500 AMAZON US
  06-05 -17.50 IOF COMPRA INTERNACIONAL | OUTROS
  06-06 -25 ANUIDADE | TARIFA
  06-12 +120 ESTORNO RENNER | ESTORNO
  see open 422.5, spent 542.5, spent 2026-05 180

A bill in credit adds nothing to the projection
  account aurora
  card aurora closes=19 due=26 paid-until=05-31
  05-10 -300 RENNER
  06-05 +300 ESTORNO RENNER | ESTORNO
  see projection 1000, spent 0, spent 2026-05 0

The unpaid closed bill is "the bill": 1300 against 1000, whatever the open one holds
  card aurora paid-until=05-31
  02-15 03-15 04-15 -1000 MAGALU
  05-15 -1300 DECOLAR
  06-05 -10 DROGASIL
  today 06-06
  see verdict higher

An unpaid closed bill with one before it is too little history
  card aurora paid-until=05-31
  04-15 -100 MAGALU
  05-15 -1300 DECOLAR
  today 06-06
  see verdict undefined

Renewing with new ids for lines and bills keeps the bills and the user's category
  account aurora
  card aurora paid-until=05-31
  04-15 -100 MAGALU | times=4 listed
  05-20 -60 OUTBACK
  06-05 06-05 -20 DROGASIL
  today 06-06
  file lazer OUTBACK
  expire aurora
  sync 06-07
  new-ids
  renew aurora
  see cards 1, unpaid 160, open 140, projection 840, spent 140, spent 2026-05 lazer 60
`);
