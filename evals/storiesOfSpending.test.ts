import { stories } from './stories/play.ts';

stories(`
Swept money counts once, and an overdraft stays negative: 500 + 300 + (-200 + 50) - 900
  account aurora balance=0 swept=500
  account aurora/second balance=300 swept=300
  account litoral balance=-200 swept=50
  account litoral/second balance=-900
  see balance -250, projection -250

Legs without documents pair across banks and a weekend, one to one
  account aurora
  06-12 06-12 -200 TED ENVIADA | TED
  account litoral
  06-15 +200 TED RECEBIDA | TED
  see spent 200, income 0

Legs that name other people, by document or in words, are no own transfer
  account aurora
  06-10 -200 PIX ENVIADO | party=friend
  06-11 -300 PIX ENVIADO JOAO SOUZA
  06-12 -400 PIX ENVIADO CARLOS LIMA
  06-13 -50 PIX ENVIADO
  account litoral
  06-10 +200 PIX RECEBIDO
  06-11 +300 PIX RECEBIDO MARIA LIMA
  06-12 +400 PIX RECEBIDO
  06-13 +50 PIX RECEBIDO | party=friend
  see spent 950, income 950

Legs in one account, or weeks apart, do not pair
  account aurora
  06-10 -200 PIX ENVIADO
  06-10 +200 PIX RECEBIDO
  06-01 -70 PIX ENVIADO
  account litoral
  06-17 +70 PIX RECEBIDO
  see spent 270

Legs that name the same holder, or what the money is for, pair
  account aurora
  06-10 -200 PIX ENVIADO ANA SOUZA
  06-11 -300 TRANSF RESERVA VIAGEM | TRANSFERENCIA_MESMA_INSTITUICAO
  account aurora/savings
  06-10 +200 PIX RECEBIDO ANA SOUZA
  06-11 +300 TRANSF RESERVA VIAGEM | TRANSFERENCIA_MESMA_INSTITUICAO
  see spent 0, income 0

Moves to and from savings pair, whichever leg the bank types as an investment or a deposit
  account aurora
  06-10 -200 TRANSF PARA POUPANCA | TRANSFERENCIA_MESMA_INSTITUICAO
  06-11 -300 APLICACAO POUPANCA | APLICACAO_FINANCEIRA
  06-12 +50 RESGATE POUPANCA | RESGATE_APLIC_FINANCEIRA
  06-15 -70 TRANSF PARA POUPANCA | TRANSFERENCIA_MESMA_INSTITUICAO
  account aurora/savings
  06-10 +200 APLICACAO | APLICACAO_FINANCEIRA
  06-11 +300 DEPOSITO | DEPOSITO
  06-12 -50 TRANSF PARA CONTA CORRENTE | TRANSFERENCIA_MESMA_INSTITUICAO
  06-15 +70 DEPOSITO | DEPOSITO
  see spent 0, income 0

Linking the other bank makes a leg an own transfer, and revoking undoes it
  account aurora
  05-31 -200 TED ENVIADA | TED
  account litoral
  06-01 +200 TED RECEBIDA | TED
  link aurora
  see spent 2026-05 200
  link litoral
  see spent 2026-05 0, income 0
  revoke litoral
  see spent 2026-05 200, balance 1000

The switch corrects the mark both ways, through a sync and new ids
  account aurora
  06-10 -200 TED CORRETORA XP | TED party=company
  06-11 -50 PIX ENVIADO | party=self
  own yes TED CORRETORA XP
  own no PIX ENVIADO
  sync 06-19
  new-ids
  link aurora
  see spent 50, rows 2

A PIX to someone else is spending under Transferências, and an own one is not under Lazer
  account aurora
  06-10 -200 PIX ENVIADO JOAO | party=friend
  06-11 -50 PIX ENVIADO | party=self
  file transferencias PIX ENVIADO JOAO
  file lazer PIX ENVIADO
  see spent 200, spent lazer 0

Investments, loans, cashback and refunds are not income; cash and fees are spent
  account aurora
  06-05 +3000 SALARIO ACME | FOLHA_PAGAMENTO party=employer
  06-06 +500 RESGATE CDB | RESGATE_APLIC_FINANCEIRA
  06-07 -80 GUARDADO | TRANSFERENCIA_SALDO_RESERVADO
  06-08 +5000 CREDITO PESSOAL | OPERACAO_CREDITO
  06-09 +12 CASHBACK | OUTROS
  06-10 +40 ESTORNO LOJA QUALQUER | OUTROS
  06-11 -100 SAQUE 24H | SAQUE
  06-12 -9.90 JUROS LIMITE | ENCARGOS_JUROS_CHEQUE_ESPECIAL
  see income 3000, spent 109.9

Two part refunds reverse that much, in the purchase's month and the user's category
  card aurora paid-until=06-30
  05-20 -300 LOJAS RENNER
  06-05 +100 ESTORNO LOJAS RENNER | ESTORNO
  06-08 +50 CREDITO LOJAS RENNER | ESTORNO
  06-09 -80 DROGASIL
  file lazer LOJAS RENNER
  see spent 2026-05 lazer 150, spent 80

A refund takes the purchase of its amount, and one of two twins
  card aurora paid-until=06-30
  05-20 -120 AMAZON BR
  06-05 -200 AMAZON BR
  06-06 06-06 -45 IFOOD*CANTINA
  06-08 +120 ESTORNO AMAZON BR | ESTORNO
  06-08 +45 Estorno de "IFOOD*CANTINA" | ESTORNO
  see spent 2026-05 0, spent 245

A refund that matches nothing lowers only the bill
  card aurora paid-until=06-30
  05-20 -10 MAGALU
  06-05 -200 DROGASIL
  06-08 +60 ESTORNO DECOLAR | ESTORNO
  see spent 200, open 140

A refund at a higher exchange rate reverses the purchase and no more
  card aurora paid-until=06-30
  06-05 -112.40 STEAM GAMES
  06-06 -30 DROGASIL
  06-10 +113.90 ESTORNO STEAM GAMES | ESTORNO
  see spent 30

A returned PIX and a reversed debit purchase are not spent; a friend's share lowers nothing
  account aurora
  06-05 -150 PIX ENVIADO LOJA AZUL | party=company
  06-06 +150 DEVOLUCAO PIX | party=company
  06-07 -90 COMPRA CARTAO POSTO SHELL | CARTAO
  06-08 +90 ESTORNO COMPRA CARTAO | CARTAO
  06-09 -200 OUTBACK | CARTAO
  06-10 +100 PIX RECEBIDO JOAO OUTBACK | party=friend
  see spent 200, income 100

A friend's "reembolso" of a pizza is not the pizzeria's refund
  account aurora
  06-10 +88 PIX RECEBIDO REEMBOLSO PIZZA
  card aurora
  06-09 -88 PIZZARIA BELLA
  see spent 88

A PIX of the amount of a deposit in savings, to someone else, is spending
  account aurora
  06-10 -200 PIX ENVIADO JOAO SOUZA
  06-12 -90 PIX ENVIADO PADARIA SOL
  account aurora/savings
  06-10 +200 DEPOSITO | DEPOSITO
  06-12 +90 DEPOSITO | DEPOSITO
  see spent 290

Midnight of the new year is São Paulo's
  account aurora
  12-31 -100 BAR DO ZECA | CARTAO at=23:59
  2027-01-01 -40 UBER *TRIP | CARTAO at=00:00
  today 2027-01-01
  see spent 40, spent 2026-12 100

A pending row that posts in the next month moves there, with its category
  account aurora
  06-30 -100 HOTEL MAR AZUL | CARTAO pending until=07-02
  07-02 -180 COMPRA CARTAO HOTEL MAR AZUL | CARTAO
  today 06-30
  file saude HOTEL MAR AZUL
  sync 07-02
  see spent saude 180, spent 2026-06 0, rows 1

Pending twins stay two while one posts
  account aurora
  06-18 -8 CAFE CENTRAL | CARTAO pending until=06-19
  06-18 -8 CAFE CENTRAL | CARTAO pending
  06-18 -8 CAFE CENTRAL | CARTAO from=06-19
  see spent 16
  sync 06-19
  see spent 16, rows 2

A hold that the bank lists for ten days and then posts is one row
  account aurora
  06-08 -300 LOCALIZA | CARTAO pending until=06-19
  06-19 -280 LOCALIZA | CARTAO
  file lazer LOCALIZA
  sync 06-19
  see spent 280, spent lazer 280

A cancelled hold older than the recent feed goes at the next sync
  account aurora
  06-08 -300 LOCALIZA | CARTAO pending until=06-19
  see spent 300
  sync 06-19
  see spent 0

A withdrawn row goes at once if recent, and within a week if old; a late card line arrives
  account aurora
  06-16 -50 PADARIA SOL | CARTAO until=06-19
  06-02 -70 DROGASIL | CARTAO until=06-19
  card aurora
  06-05 -33 KALUNGA | from=06-20
  sync 06-19
  see spent 70
  daily 06-26
  see spent 33, rows 1

Linking again with new ids keeps twins two and the user's edit
  account aurora
  04-10 06-10 06-10 -8 CAFE CENTRAL | CARTAO
  05-02 -70 DROGASIL | CARTAO
  file lazer DROGASIL
  new-ids
  link aurora
  see balance 1000, rows 2, spent 2026-05 lazer 70, rows 2026-04 1

A narrower new consent, once revoked, takes only what no other covers
  account aurora
  06-10 -70 DROGASIL | CARTAO
  card aurora
  06-11 -30 KALUNGA
  link aurora
  link aurora accounts
  see balance 1000, cards 1, spent 100
  revoke aurora
  see balance 1000, cards 1, spent 100

An expired bank's spending stays while its balance and bill leave
  account aurora balance=500
  06-02 -70 DROGASIL | CARTAO
  card aurora
  05-15 -300 MAGALU
  account litoral
  today 06-05
  see projection 1200
  expire aurora
  sync 06-07
  see balance 1000, projection 1000, spent 70, stale false

One bank down makes Home stale and keeps its figures, until it is back
  account aurora
  06-19 -70 DROGASIL | CARTAO
  account litoral
  sync 06-20 down=aurora
  see balance 2000, stale true, spent 0
  sync 06-21
  see stale false, spent 70

Without transactions spending is unknown, and with cards alone so is the balance
  account aurora
  card litoral
  link litoral cards
  see balance unknown, projection unknown
  link aurora accounts
  see balance 1000, spent unknown

A rule reaches past rows and not the user's edit, whatever the processor
  account aurora
  05-10 -10 PAG*PADARIA REAL 0412 | CARTAO
  06-10 -20 MP*PADARIA REAL | CARTAO
  06-11 -40 COMPRA CARTAO 11/06 PADARIA REAL | CARTAO
  06-12 -80 MP*OFICINA DO ZE | CARTAO
  file saude COMPRA CARTAO 11/06 PADARIA REAL
  rule lazer MP*PADARIA REAL
  see spent lazer 20, spent 2026-05 lazer 10, spent saude 40

Percentages round half up, pass 100, and a zero limit has none
  account aurora
  06-10 -1 OUTBACK | CARTAO
  06-10 -150 DROGASIL | CARTAO
  06-10 -30 UBER *TRIP | CARTAO
  limit restaurantes 200
  limit saude 100
  limit transporte 0
  see percent restaurantes 1, percent saude 150, percent transporte null

A suggestion averages the months that the data covers, half up: (100 + 100.01) / 2
  account aurora
  04-01 -100 OUTBACK | CARTAO
  05-10 -100.01 OUTBACK | CARTAO
  06-10 -900 OUTBACK | CARTAO
  see suggested restaurantes 100.01
`);
