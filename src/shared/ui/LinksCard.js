import { useNavigation } from '@react-navigation/native';
import { RowsCard } from './Card';
import { Line } from './Line';

/** A card of lines that each lead to the screen in `opens`. */
export function LinksCard({ title, links }) {
  const { navigate } = useNavigation();
  return (
    <RowsCard title={title}>
      {links.filter(Boolean).map(({ opens, ...link }) => (
        <Line key={link.title} onPress={() => navigate(opens)} {...link} />
      ))}
    </RowsCard>
  );
}
