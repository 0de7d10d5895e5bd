import { wordList } from '../text/phrases.ts';

/** The words with which a period can start, digits aside. */
export const PERIOD_OPENERS = new Set(
  wordList(`janeiro fevereiro marco abril maio junho julho agosto setembro outubro novembro dezembro jan fev
    mar abr mai jun jul ago set out nov dez segunda terca quarta quinta sexta sabado domingo seg sex sab
    dom hoje ontem anteontem amanha ante antes depois apos dia dias semana quinzena mes bimestre trimestre
    semestre ano fim final finalzinho finzinho termino resto comeco comecinho inicio principio virada meio
    meados metade primeiro primeira primeiros segundo terceiro terceira quarto ultimo ultima ultimos ultimas
    penultimo penultima proximo proxima proximos proximas esse essa este esta nesse nessa neste nesta desse
    dessa deste desta esses essas nesses nessas nestes nestas desses destes corrente presente atual ha faz
    um uma daqui desde entre ate partir feriado carnaval pascoa corpus tiradentes finados black vespera
    natal reveillon mesmo mesma retrasado retrasada trasanteontem outro outra meses ytd q1 q2 q3 q4`),
);

export const OTHER_TIME_WORDS = wordList(`passado passada passados passadas anterior anteriores
  semanas anos atras feira vigente fechados completos christi friday namorados maes ca comecou virou findou
  findo diante tras inteiros cheios santa paixao trabalhador horas`);
