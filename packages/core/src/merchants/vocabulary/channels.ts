import type { MerchantKind } from '../kinds.ts';
import { wordSet } from '../words.ts';

const TRANSFERS = `pix ted doc tef transf transferencia transferencias transfer transferido trans tbi dep
  deposito remetente pixqr`;
const REFUNDS =
  'estorno estornado estornada estornos devolucao devolvido devolvida reembolso cancelamento chargeback';

export const TRANSFER_WORDS = wordSet(TRANSFERS);

/** Words with which banks open a description, before naming anyone. */
export const CHANNEL_WORDS =
  wordSet(`${TRANSFERS} ${REFUNDS} compra compras cartao debito deb credito cred pagamento
  pagamentos pagto pgto pagt boleto titulo cobranca enviado enviada envio recebido recebida recebimento receb
  rshop rscss rsccs elcss pay int cxe mobilepag pag mp pg sispag qrs qr qrcode visa electron maestro mastercard nupay parcela parc agendamento`);

/** Words that continue the bank's wording, but may begin a merchant's name when they come first. */
export const CHANNEL_LINKS =
  wordSet(`de do da no na em com para pelo pela por via a efetuado efetuada realizado realizada
  agendado agendada automatico automatica autom aut eletron eletronico eletronica elo master cart nacional
  internacional vista parcelada parcelado aprovada online conta contas cc code codigo estatico dinamico est din des
  rem dest env emit emitido emitida favorecido tit bancario outro outra banco bco entre mesma titularidade contactless
  aproximacao recorrente cp chave final saldo open banking`);

/** Card processors, wallets and app stores that put their name before an asterisk. Up to three letters always count. */
export const PROCESSORS =
  wordSet(`mercado mercadopago mercpago mercadopag pagseguro pags pagbank pagarme paypal picpay ebanx
  dlocal stone sumup cielo rede getnet safrapay infinitepay infinitypay cloudwalk iugu asaas vindi moip wirecard stripe
  adyen payu juno yapay appmax zoop izettle ifpay nuvem nupay google paddle boacompra pagbrasil recargapay ecpay
  gerencianet safe2pay jimcom cappta zigpay paygo pagali pagaleve`);

/** Processors that serve one trade. */
export const PROCESSOR_KINDS = new Map<string, MerchantKind>([
  ['zig', 'bar'],
  ['zigpay', 'bar'],
  ['google', 'software'],
  ['paddle', 'software'],
  ['htm', 'education'],
  ['edz', 'education'],
  ['evo', 'gym'],
  ['nuvem', 'store'],
  ['mercado', 'marketplace'],
]);

export const COMPANY_WORDS =
  wordSet(`ltda ltd lt eireli epp me sa cia comercio comercial com industria servicos
  distribuidora empreendimentos associacao instituicao tecnologia loja lojas`);

/** Words that change from one occurrence of a charge to the next, or from a purchase to its refund. */
export const NOISE_WORDS = wordSet(
  `${REFUNDS} parc parcela parcelas ref referente referencia competencia nsu id nf`,
);

export const MONTH_WORDS =
  wordSet(`janeiro fevereiro marco abril maio junho julho agosto setembro outubro novembro
  dezembro jan fev mar abr mai jun jul ago set out nov dez`);

/** Legal forms, web domains and links left hanging at the end of a name. */
export const TRAILING_WORDS = wordSet('ltda eireli epp me sa s a com br bra de do da em e mes pix parcial');
