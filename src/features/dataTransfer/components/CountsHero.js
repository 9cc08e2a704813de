import { AppText, Column, Hero, Row } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';

/** `counts` is a list of `{count, label}`. */
export function CountsHero({ title, counts, footnote }) {
  const { formatNumber } = useFormat();
  return (
    <Hero>
      <AppText variant="label" color="onFill" numberOfLines={2}>
        {title}
      </AppText>
      <Row wrap gap={24}>
        {counts.map(({ count, label }) => (
          <Column key={label} accessible>
            <AppText variant="hero" color="onFill" isTabular>
              {formatNumber(count)}
            </AppText>
            <AppText color="onFill">{label}</AppText>
          </Column>
        ))}
      </Row>
      {Boolean(footnote) && (
        <AppText variant="label" color="onFill" style={{ marginTop: 8 }}>
          {footnote}
        </AppText>
      )}
    </Hero>
  );
}
