import { useNavigation } from '@react-navigation/native';
import { use } from 'react';
import { ScreensContext } from '../session/screens-context';
import { RowsCard } from './Card';
import { Line } from './Line';

/** A card of lines that each lead to the screen in `opens`, if the user may go there. */
export function LinksCard({ title, links }) {
  const { navigate } = useNavigation();
  const screens = use(ScreensContext);
  const shown = links.filter((link) => link && (!link.opens || screens[link.opens]));
  return (
    <RowsCard title={title}>
      {shown.map(({ opens, ...link }) => (
        <Line key={link.title} onPress={() => navigate(opens)} {...link} />
      ))}
    </RowsCard>
  );
}
