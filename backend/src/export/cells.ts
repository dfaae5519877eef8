// CSV has no types, so a spreadsheet guesses. A leading apostrophe keeps a cell as text.

/** An apostrophe is doubled too, so that removing one always gives the original. */
const FORMULA = /^(\s*[=+\-@＝＋－＠]|['\t\r\n])/;
const CONSTANT = /^(true|false|#[a-z/0]+[!?]?)$/i;
const SHOWN_UNCHANGED = /^(0|[1-9]\d{0,10}|[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;
const MONTH =
  'jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|nov(ember)?|dec(ember)?';
const NUMBER_OR_DATE = new RegExp(
  String.raw`^(?=.*\d)([\d\s.,:/%()+\p{Sc}-]|${MONTH}|(?<=\d)e(?=[+-]?\d)|[ap]m$)+$`,
  'iu',
);

export function textCell(text: string): string {
  const wouldChange =
    !SHOWN_UNCHANGED.test(text) &&
    (FORMULA.test(text) || CONSTANT.test(text) || NUMBER_OR_DATE.test(text));
  return wouldChange ? `'${text}` : text;
}
