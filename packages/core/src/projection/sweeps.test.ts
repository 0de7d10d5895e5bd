import { describe, expect, it } from 'vitest';
import { linesOn, on, projectionOn } from './testStories.ts';

const monthly = (days = '03-25 04-25 05-25') => on(days, -50_000, 'APLICACAO AUTOMATICA');
const reported = { accounts: { checking: { holdsInvested: true } } };

describe('a fixed monthly automatic investment', () => {
  it('lowers the projection when the bank reports no invested amount', () => {
    expect(linesOn('06-18', monthly())).toEqual(['06-25 -50000']);
    expect(linesOn('06-18', [...monthly(), ...on('04-02', 20_000, 'RESGATE AUTOMATICO')])).toEqual([
      '06-25 -50000',
    ]);
  });

  it('changes nothing when the invested amount is in the balance', () => {
    expect(linesOn('06-18', monthly(), reported)).toEqual([]);
  });

  it('changes nothing when the money keeps coming back, though none is invested today', () => {
    const back = on('04-02 05-07 06-11', [31_000, 72_000, 47_000], 'RESGATE AUTOMATICO');
    expect(linesOn('06-18', [...monthly(), ...back])).toEqual([]);
  });

  it('changes nothing on the day that one payment empties the sweep', () => {
    expect(linesOn('06-18', [...monthly(), ...on('06-18', 150_000, 'RESGATE AUTOMATICO')])).toEqual([]);
  });

  it("shows on the month's chart only when it left the balance", () => {
    const rows = monthly('03-10 04-10 05-10 06-10');
    expect(projectionOn('06-18', rows).points[0].cents).toBe(350_000);
    expect(projectionOn('06-18', rows, reported).points[0].cents).toBe(300_000);
  });
});
