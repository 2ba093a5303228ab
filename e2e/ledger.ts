/** A student's own sums, as on paper. It shares no code with the app. Points are in hundredths. */

const TENTHS = { A: 400, 'A-': 370, 'B+': 330, B: 300, 'B-': 270, C: 200, D: 100, F: 0 };
export const THIRDS = { ...TENTHS, 'A-': 367, 'B+': 333, 'B-': 267 };

const sum = (rows, valueOf) => rows.reduce((total, row) => total + valueOf(row), 0);
const twoDecimals = (hundredths) => (Math.floor(hundredths + 0.5) / 100).toFixed(2);

export class Ledger {
  points = TENTHS;
  earlier = { credits: 0, points: 0 };
  /** `{ term, code, credits, grade }`, oldest first. */
  rows = [];

  enrol(term, courses) {
    this.rows.push(...Object.entries(courses).map(([code, credits]) => ({ term, code, credits })));
  }

  grade(term, grades) {
    for (const row of this.rowsOf(term)) row.grade = grades[row.code] ?? row.grade;
  }

  rowsOf = (term) => this.rows.filter((row) => row.term === term);

  /** Of a code's attempts, the best counts. */
  get counting() {
    const graded = this.rows.filter(({ grade }) => grade);
    return graded.filter(
      (row) =>
        !graded.some(
          ({ code, grade }) => code === row.code && this.points[grade] > this.points[row.grade],
        ),
    );
  }

  totals(rows, start = { credits: 0, points: 0 }) {
    return {
      credits: start.credits + sum(rows, ({ credits }) => credits),
      points: start.points + sum(rows, ({ credits, grade }) => credits * this.points[grade]),
    };
  }

  termGpa(term) {
    const { credits, points } = this.totals(this.rowsOf(term).filter(({ grade }) => grade));
    return credits > 0 ? twoDecimals(points / credits) : '—';
  }

  get gpa() {
    const { credits, points } = this.totals(this.counting, this.earlier);
    return twoDecimals(points / credits);
  }

  get earned() {
    return (
      this.earlier.credits +
      sum(this.counting, ({ credits, grade }) => (grade === 'F' ? 0 : credits))
    );
  }

  /** The average that so many more credits need, for a target in hundredths. */
  needed(target, planned) {
    const { credits, points } = this.totals(this.counting, this.earlier);
    return twoDecimals((target * (credits + planned) - points) / planned);
  }

  transcript(...terms) {
    const lines = terms.flatMap((term) => [
      term,
      ...this.rowsOf(term).map(
        ({ code, credits, grade }) => `${code}\t${credits}.00\t${grade ?? 'IP'}`,
      ),
      `Term GPA ${this.termGpa(term)}`,
    ]);
    return [...lines, `Cumulative GPA ${this.gpa}`].join('\n');
  }
}
