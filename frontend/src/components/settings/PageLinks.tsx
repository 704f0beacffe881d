import { useGo } from '../../navigation/useGo';
import { ListCard } from '../kit/Card';
import { ListRow, type RowWords } from '../kit/ListRow';

const PAGES = {
  Privacy: {
    icon: 'shield-checkmark',
    hue: 'good',
    title: 'Privacy',
    detail: 'What is kept, and who sees it.',
  },
  ExportData: {
    icon: 'download',
    hue: 'blue',
    title: 'Export my data',
    detail: 'Save a copy of everything.',
  },
  DeleteAccount: {
    icon: 'trash',
    hue: 'danger',
    title: 'Delete account',
    detail: 'Remove everything for ever.',
  },
  Help: { icon: 'help-buoy', hue: 'teal', title: 'Help', detail: 'Answers, and people to talk to.' },
  About: {
    icon: 'information-circle',
    hue: 'accent',
    title: 'About',
    detail: 'Version, sources and credits.',
  },
} satisfies Record<string, RowWords>;

export function PageLinks({ to }: { to: (keyof typeof PAGES)[] }) {
  const go = useGo();
  return (
    <ListCard>
      {to.map((name) => (
        <ListRow key={name} {...PAGES[name]} onPress={() => go.to(name)} />
      ))}
    </ListCard>
  );
}
