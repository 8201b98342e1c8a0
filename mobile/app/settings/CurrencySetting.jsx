import { formatDate } from '@doughkeep/core/dates';
import {
  convertAmount,
  CURRENCIES,
  EXCHANGE_RATE_DATE,
  formatAmount,
  toMinorUnits,
} from '@doughkeep/core/money';
import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { CurrencySheet } from '@/components/CurrencySheet';
import { ListIcon, ListItem } from '@/components/ListSection';
import { RowCard } from '@/components/RowCard';
import { showToast } from '@/components/ToastHost';
import { useAppStore } from '@/context/StoreContext';

const EXAMPLE_MAJOR_UNITS = 1000;

function ConversionSheet({ currency, nextCurrency, onChoose, onClose }) {
  const locale = useAppStore((state) => state.locale);
  const exampleAmount = toMinorUnits(EXAMPLE_MAJOR_UNITS, currency);

  function describeResult(nextAmount) {
    return `${formatAmount(exampleAmount, currency, locale)} becomes ${formatAmount(nextAmount, nextCurrency, locale)}`;
  }

  return (
    <BottomSheet title={`Switch to ${nextCurrency}`} onClose={onClose}>
      <AppText color="textMuted">What should happen to your orders, goals and money kept?</AppText>
      <RowCard
        background="tintGreen"
        leading={<ListIcon name="swap-horizontal" background="background" />}
        title="Convert my amounts"
        subtitle={describeResult(convertAmount(exampleAmount, currency, nextCurrency))}
        onPress={() => onChoose({ shouldConvert: true })}
      />
      <RowCard
        background="tintBlue"
        leading={<ListIcon name="pricetag-outline" background="background" />}
        title="Keep the numbers"
        subtitle={describeResult(toMinorUnits(EXAMPLE_MAJOR_UNITS, nextCurrency))}
        onPress={() => onChoose({ shouldConvert: false })}
      />
      <AppText variant="caption" color="textMuted" align="center">
        Rates are from {formatDate(EXCHANGE_RATE_DATE, 'longWithYear')}.
      </AppText>
    </BottomSheet>
  );
}

function ChangeCurrencySheet({ currency, onClose }) {
  const changeCurrency = useAppStore((state) => state.changeCurrency);
  const [nextCurrency, setNextCurrency] = useState(null);

  function handleSelect(code) {
    if (code === currency) onClose();
    else setNextCurrency(code);
  }

  function handleChoose(options) {
    changeCurrency(nextCurrency, options);
    onClose();
    showToast(`Everything’s now in ${nextCurrency}.`);
  }

  return (
    <CurrencySheet currency={currency} onSelect={handleSelect} onClose={onClose}>
      {nextCurrency && (
        <ConversionSheet
          currency={currency}
          nextCurrency={nextCurrency}
          onChoose={handleChoose}
          onClose={() => setNextCurrency(null)}
        />
      )}
    </CurrencySheet>
  );
}

export function CurrencySetting() {
  const currency = useAppStore((state) => state.profile.currency);
  const [isChanging, setIsChanging] = useState(false);

  return (
    <>
      <ListItem
        icon="cash-outline"
        background="tintGreen"
        title="Currency"
        subtitle={CURRENCIES[currency].name}
        onPress={() => setIsChanging(true)}
      />
      {isChanging && <ChangeCurrencySheet currency={currency} onClose={() => setIsChanging(false)} />}
    </>
  );
}
