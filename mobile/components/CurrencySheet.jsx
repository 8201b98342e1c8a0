import { CURRENCIES, CURRENCY_CODES } from '@doughkeep/core/money';
import { foldText } from '@doughkeep/core/text';
import magnifyingGlass from '@iconify-icons/fluent-emoji-flat/magnifying-glass-tilted-left';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Icon } from './Icon';
import { RowCard } from './RowCard';
import { SearchField } from './SearchField';
import { StateMessage } from './StateMessage';

function searchCurrencies(query) {
  const foldedQuery = foldText(query.trim());
  return CURRENCY_CODES.filter((code) => {
    const { name, symbol } = CURRENCIES[code];
    return foldText(`${code} ${name} ${symbol}`).includes(foldedQuery);
  });
}

/** A searchable list of the supported currencies. The children are sheets that open on top of it. */
export function CurrencySheet({ currency, onSelect, onClose, children }) {
  const [query, setQuery] = useState('');

  function renderCurrency({ item: code }) {
    const isSelected = code === currency;
    return (
      <RowCard
        role="radio"
        aria-label={CURRENCIES[code].name}
        aria-checked={isSelected}
        background={isSelected ? 'tintGreen' : 'surface'}
        leading={
          <AppText variant="strong" align="center" style={styles.symbol}>
            {CURRENCIES[code].symbol}
          </AppText>
        }
        title={CURRENCIES[code].name}
        trailing={
          isSelected ? (
            <Icon name="checkmark-circle" size={22} color="primary" />
          ) : (
            <AppText variant="caption" color="textMuted">
              {code}
            </AppText>
          )
        }
        onPress={() => onSelect(code)}
      />
    );
  }

  return (
    <BottomSheet title="Currency" isScrollable={false} onClose={onClose}>
      <SearchField label="Search currencies" value={query} onChange={setQuery} />
      <FlatList
        data={searchCurrencies(query)}
        keyExtractor={(code) => code}
        renderItem={renderCurrency}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <StateMessage
            source={magnifyingGlass}
            title="No match"
            message="Try its name or its three letters, like EUR."
          />
        }
      />
      {children}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8 },
  symbol: { minWidth: 40 },
});
