-- Whom the receipt names, and the payment that was sent or issued in this one's place.
ALTER TABLE payments ADD paid_by text, ADD replaced_by uuid;
UPDATE payments SET paid_by = coalesce(payer_name, receipt ->> 'payerName');

-- The last day that a reminder was opened in WhatsApp, which cannot say whether it was sent.
ALTER TABLE units ADD reminder_opened_on date;
