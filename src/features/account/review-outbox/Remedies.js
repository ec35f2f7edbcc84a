import { keyBy, omit } from 'es-toolkit';
import { BothVersions } from '../../../entities/change/BothVersions';
import { useFormat } from '../../../shared/i18n';
import { discardEntry, retryEntry, splitEntry } from '../../../shared/outbox';
import { photosOf } from '../../../shared/outbox/deliver';
import { conflictsOf, overruling, yielding } from '../../../shared/outbox/edits';
import { kindOf } from '../../../shared/outbox/kinds';
import { goWhenReady } from '../../../shared/session/destination';
import { Button, Columns, Notice, confirm, useSheet } from '../../../shared/ui';
import { AmendSheet, canAmend } from './AmendSheet';
import { DateRemedy } from './DateRemedy';
import { useBar } from './hooks';
import { causeOf, titleOf } from './wording';

// What the entry was about has gone or been settled, so neither editing nor retrying can help.
const FINAL = [
  'already_voided',
  'already_exists',
  'changed_since',
  'payment_moved_on',
  'rule_stopped',
  'twins_settled',
];

function Discard({ entry }) {
  const { t } = useFormat();
  const question = {
    title: t('outbox.discardTitle'),
    message: t('outbox.discardMessage'),
    action: t('common.discard'),
    danger: true,
  };
  const discard = async () => (await confirm(question)) && discardEntry(entry);
  return <Button look="danger" title={t('common.discard')} onPress={discard} />;
}

/** Sends the rest of an entry, if there is any, leaving `fields` as the books have them. */
function sendWithout(entry, fields) {
  const body = entry.body.seen
    ? yielding(entry.body, fields)
    : omit(entry.body, Object.keys(fields));
  if (!body) return discardEntry(entry);
  const [photoId, ...morePhotoIds] = photosOf(entry).filter((id) =>
    JSON.stringify(body).includes(id),
  );
  return retryEntry(entry, { body, photoId, morePhotoIds });
}

function Clash({ entry, conflicts, edit }) {
  const { t } = useFormat();
  const { code } = entry.refusal;
  const isEdit = code === 'edit_conflict';
  // Another reason would settle nothing.
  const hasValues = kindOf(entry).editIn(entry) || 'amount' in entry.body;
  return (
    <>
      <BothVersions conflicts={conflicts} code={code} />
      <Columns least={120} gap="xs">
        <Button
          look="tinted"
          title={t(isEdit ? 'outbox.saveMine' : 'outbox.goAhead')}
          onPress={() => retryEntry(entry, { body: overruling(entry.body, conflicts) })}
        />
        <Button
          look="outline"
          title={t('outbox.keepTheirs')}
          onPress={() =>
            isEdit && entry.body.seen ? sendWithout(entry, conflicts) : discardEntry(entry)
          }
        />
        {hasValues && edit}
      </Columns>
    </>
  );
}

/** Why an unsent entry was refused, if it was, and only those ways on that can work. */
export function Remedies({ entry }) {
  const f = useFormat();
  const { t } = f;
  const [sheet, show] = useSheet();
  const bar = useBar(entry);
  const { refusal, building } = entry;
  const kind = kindOf(entry);
  const cause = bar ?? (refusal && causeOf(f, refusal));
  const form = kind.editIn(entry);

  function reopen() {
    if (!form) return show(AmendSheet, { entry, title: titleOf(f, entry), cause });
    const [screen, params] = form;
    return goWhenReady({
      route: [screen, { ...params, entryId: entry.id }],
      buildingId: building.id,
    });
  }
  const edit = (Boolean(form) || canAmend(entry)) && (
    <Button look="tinted" title={t('common.edit')} onPress={reopen} />
  );

  const OwnClash = kind.clashes[refusal?.code];
  if (OwnClash && !bar) return <OwnClash entry={entry} />;
  const conflicts = conflictsOf(entry);
  const isReadable = conflicts && !bar;
  // A batch names what it saw row by row, and is settled in its form.
  if (isReadable && (entry.body.seen || entry.body.version))
    return (
      <>
        <Clash entry={entry} conflicts={conflicts} edit={edit} />
        {sheet}
      </>
    );

  const isOpen = !bar && !FINAL.includes(refusal?.code);
  const photoField = isOpen && refusal?.details?.ofPhoto && kind.optionalPhoto(entry);
  return (
    <>
      {isReadable ? (
        <BothVersions conflicts={conflicts} />
      ) : (
        cause && <Notice tone="red">{cause}</Notice>
      )}
      {isOpen && <DateRemedy entry={entry} />}
      {photoField && (
        <Button
          title={t('outbox.withoutPhoto')}
          onPress={() => sendWithout(entry, keyBy([photoField].flat(), String))}
        />
      )}
      <Columns least={80} gap="xs">
        {isOpen && edit}
        {isOpen && kind.parts(entry) && (
          <Button look="tinted" title={t('outbox.oneByOne')} onPress={() => splitEntry(entry)} />
        )}
        {refusal && !FINAL.includes(refusal.code) && (
          <Button look="outline" title={t('outbox.retry')} onPress={() => retryEntry(entry)} />
        )}
        <Discard entry={entry} />
      </Columns>
      {sheet}
    </>
  );
}
