import { useState } from 'react';
import { CheckStep, CodeSteps, requestCode } from '../../../entities/user/CodeSteps';
import { useTakesPhone } from '../../../entities/user/hooks';
import { Failure } from '../../../shared/api/failure';
import { useFormat } from '../../../shared/i18n';
import { Button, Sheet, Text } from '../../../shared/ui';
import { toastFailure } from '../../../shared/ui/toast';
import { linkContact } from './api';

/** Replacing a contact takes a second code, sent to one of the account's present `contacts`. */
function PresentContactSteps({ contacts, onProve }) {
  const { t, code, language } = useFormat();
  const [asked, setAsked] = useState(null);
  if (asked) return <CheckStep {...asked} onProve={onProve} onBack={() => setAsked(null)} />;

  async function ask(identifier) {
    const contact = { identifier, locale: language };
    setAsked({ contact, ...(await requestCode(contact)) });
  }
  return (
    <>
      <Text tone="muted">{t('account.proveItIsYou')}</Text>
      {contacts.map((contact) => (
        <Button
          key={contact}
          look="tinted"
          icon={contact.includes('@') ? 'email-outline' : 'phone-outline'}
          title={code(contact)}
          onPress={() => ask(contact)}
        />
      ))}
    </>
  );
}

export function ContactSheet({ onClose }) {
  const { t } = useFormat();
  const adding = useTakesPhone() ? 'account.addContact' : 'account.addEmail';
  const [replacing, setReplacing] = useState(null);

  const add = (proof) =>
    linkContact(proof).then(onClose, (failure) => {
      if (failure.code !== 'current_code_required') throw failure;
      setReplacing({ proof, contacts: failure.details.contacts });
    });

  // The one code field on screen is now the present contact's.
  const replace = (current) =>
    linkContact({ ...replacing.proof, current }).then(onClose, (failure) => {
      const code = failure.fields?.['current.code'];
      if (!failure.fields?.code) throw new Failure({ ...failure, fields: code && { code } });
      // The first code has run out meanwhile.
      toastFailure(failure);
      setReplacing(null);
    });

  return (
    <Sheet title={t(replacing ? 'account.replaceContact' : adding)} onClose={onClose}>
      {replacing ? (
        <PresentContactSteps contacts={replacing.contacts} onProve={replace} />
      ) : (
        <>
          <Text tone="muted">{t('account.addContactMessage')}</Text>
          <CodeSteps onProve={add} />
        </>
      )}
    </Sheet>
  );
}
