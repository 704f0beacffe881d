import { Linking } from 'react-native';
import { Icon } from './Icon';
import { RowBody, rowStyles } from './ListRow';
import { useToast } from './Toast';
import { Touchable } from './Touchable';

/** A row of a ListCard that opens a website in the device's browser, and says which site. */
export function OutsideLink({ label, url }: { label: string; url: string }) {
  const toast = useToast();
  const site = url.replace(/^https?:\/\/(?:www\.)?|[/?#].*$/g, '');
  return (
    <Touchable
      role="link"
      label={`${label}. ${site}. Opens in your browser`}
      onPress={() => void Linking.openURL(url).catch(() => toast.show(`This device cannot open ${site}.`))}
      style={rowStyles.row}
    >
      <RowBody title={label} detail={site} trailing={<Icon name="open-outline" size={20} tone="accent" />} />
    </Touchable>
  );
}
