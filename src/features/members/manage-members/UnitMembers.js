import { useMembers } from '../../../entities/member/hooks';
import { useFormat } from '../../../shared/i18n';
import { RowsCard } from '../../../shared/ui';
import { MemberLine } from './MemberList';

export function UnitMembers({ unitId }) {
  const { t } = useFormat();
  const linked = useMembers().data?.filter(({ unitIds }) => unitIds.includes(unitId));
  return (
    linked?.length > 0 && (
      <RowsCard title={t('members.title')}>
        {linked.map((member) => (
          <MemberLine key={member.id} member={member} />
        ))}
      </RowsCard>
    )
  );
}
