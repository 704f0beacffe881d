import { IconButton } from '../kit/IconButton';
import { Row } from '../kit/Layout';
import { Text } from '../kit/Text';

interface PagerProps {
  /** From 0. */
  page: number;
  more: boolean;
  onTurn: (page: number) => void;
}

export function Pager({ page, more, onTurn }: PagerProps) {
  if (page === 0 && !more) return null;
  return (
    <Row justify="center">
      <IconButton
        label="Previous page"
        icon="chevron-back"
        hue="accent"
        disabled={page === 0}
        onPress={() => onTurn(page - 1)}
      />
      <Text variant="label" aria-live="polite">{`Page ${page + 1}`}</Text>
      <IconButton
        label="Next page"
        icon="chevron-forward"
        hue="accent"
        disabled={!more}
        onPress={() => onTurn(page + 1)}
      />
    </Row>
  );
}
