import type { ListNotice, ListProblem } from '@core/customer-list';

/** More than anyone mends in one sitting. The rest are only counted. */
const MAX_LISTED = 200;

/** What reading and checking a list turned up. */
export class Findings {
  readonly problems: ListProblem[] = [];
  readonly notices: ListNotice[] = [];
  problemCount = 0;
  private readonly noticeCounts = new Map<ListNotice['code'], number>();

  readonly refuse = (problem: ListProblem): void => {
    this.problemCount += 1;
    if (this.problemCount <= MAX_LISTED) this.problems.push(problem);
  };

  /** Limited for each code, so that many skipped rows cannot crowd out a wrong total. */
  notice(notice: ListNotice): void {
    const count = (this.noticeCounts.get(notice.code) ?? 0) + 1;
    this.noticeCounts.set(notice.code, count);
    if (count <= MAX_LISTED) this.notices.push(notice);
  }
}
