import { labelKey } from './label.js';
import { anyOf, namesBlock, namesFloor, namesUnit, wordsOf } from './words.js';

const CODE = '[A-Za-z]?-?[\\d٠-٩]+(?:[-/][\\d٠-٩]+)?(?: ?\\p{L}(?![\\p{L}./]))?';
const LABEL_FIRST = new RegExp(
  `^((?:(\\p{L}+)\\.? (?:رقم )?)?${CODE})[-–—:/،,( ]+(\\p{L}[^()\\d٠-٩]{2,})\\)?$`,
  'u',
);
const NAME_FIRST = new RegExp(
  `^(\\p{L}[^()\\d٠-٩]{2,}?)( ?[-–—:/،,(] ?| )((?:(\\p{L}+)\\.? )?${CODE})\\)?$`,
  'u',
);
const LONGEST = 120;

const saysWhere = anyOf(
  `left right front back rear north south east west upper lower ground roof duplex bis ter gauche
   droite يمين شمال يسار وسط أمامي خلفي بحري قبلي شرقي غربي علوي سفلي مكرر سطح روف بدروم دوبلكس`,
);
const isName = (text) =>
  ![saysWhere, namesUnit, namesFloor, namesBlock].some((says) => says(wordsOf(text)));

/** «شقة 5 - سمير» or "Samir (Flat 5)" as `{ label, ownerName }`; else undefined. */
export function partLabel(cell) {
  if (cell.length > LONGEST) return undefined;
  const [, label, word, name] = LABEL_FIRST.exec(cell) ?? [];
  if (label && (!word || !isName(word)) && isName(name)) return { label, ownerName: name.trim() };

  const [, owner, between, last, lastWord] = NAME_FIRST.exec(cell) ?? [];
  const isApart = lastWord ? namesUnit(wordsOf(lastWord)) : between?.length > 1;
  return isApart && isName(owner) ? { label: last, ownerName: owner.trim() } : undefined;
}

const distinct = (labels) => new Set(labels.map(labelKey)).size;
const join = (parts) => parts.join(parts.some((part) => /\p{L}{3}/u.test(part)) ? ' ' : '-');

/**
 * Labels that repeat are joined to as few of their `places` as tell them apart. Each place is a
 * list with every row's block, or floor.
 */
export function tellApart(labels, places) {
  const choices = [[], ...places.map((place) => [place]), places];
  return choices
    .map((chosen) =>
      labels.map(
        (label, i) => label && join([...chosen.map((place) => place[i]), label].filter(Boolean)),
      ),
    )
    .reduce((best, next) => (distinct(next) > distinct(best) ? next : best));
}
