/** Reports, the budget, closing, the handover and the auditor, for `tourOf`. */
export function yearTourOf({ nile: b, treasurer, auditor, expired }, taps) {
  const handingOver = (steps) => async (phone, t) => {
    await phone.page.getByRole('textbox').fill('30000');
    if (steps > 0) await phone.tap(t('common.continue'));
    if (steps > 0) await phone.page.getByRole('radio').first().click();
    if (steps > 1) await phone.tap(t('common.continue'));
  };
  return [
    ['year-report', b, 'reports?period=2026'],
    ['year-month', b, 'reports?period=2027-04'],
    ['year-quiet', expired, 'reports'],
    ['year-entries', b, 'report-entries?period=2027&term=repairs'],
    ['year-meeting', b, 'reports', taps('meeting.title')],
    ['year-budget', b, 'budget'],
    ['year-no-budget', treasurer, 'budget'],
    ['year-edit-budget', treasurer, 'edit-budget?year=2028'],
    ['year-closed', b, 'close-books'],
    ['year-close', treasurer, 'close-books'],
    ['year-calendar', b, 'building-details', taps('activity.field.showsHijri switch')],
    ['handover', b, 'handover'],
    ['handover-none', treasurer, 'handover'],
    ['handover-count', treasurer, 'new-handover', handingOver(0)],
    ['handover-successor', treasurer, 'new-handover', handingOver(1)],
    ['handover-role', treasurer, 'new-handover', handingOver(2)],
    ['auditor-home', auditor, 'dashboard'],
  ];
}
