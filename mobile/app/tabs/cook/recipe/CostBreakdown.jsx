import { calculateFakeawayCosts } from '@doughkeep/core/recipes';
import { formatCount } from '@doughkeep/core/text';
import moneyBag from '@iconify-icons/fluent-emoji-flat/money-bag';
import motorScooter from '@iconify-icons/fluent-emoji-flat/motor-scooter';
import shoppingCart from '@iconify-icons/fluent-emoji-flat/shopping-cart';
import { AppText } from '@/components/AppText';
import { RowCard } from '@/components/RowCard';
import { useMoney } from '@/hooks/useMoney';

export function CostBreakdown({ recipe }) {
  const { currency, formatAmount } = useMoney();
  const costs = calculateFakeawayCosts(recipe, currency);
  const takeawayText = formatAmount(costs.takeawayCost);
  const portionText = formatAmount(costs.portionCost);

  return (
    <>
      <RowCard
        background="tintRed"
        illustration={motorScooter}
        title={`Ordering it costs ${takeawayText}`}
        subtitle="One portion, with the usual fees and tip."
      />
      <RowCard
        background="tintBlue"
        illustration={shoppingCart}
        title={`Cooking it costs ${formatAmount(costs.shopCost)}`}
        subtitle={`That’s ${recipe.portions} portions at about ${portionText} each. Fresh food counts as whole packs. Rice, sauces and anything else that keeps count for what you use.`}
      />
      <RowCard
        background="tintGreen"
        illustration={moneyBag}
        title={`Leftovers save ${formatAmount(costs.leftoverSaving)}`}
        subtitle={`${formatCount(costs.leftoverCount, 'portion')} × (${takeawayText} − ${portionText}), if you eat leftovers instead of ordering.`}
      />
      <AppText variant="caption" color="textMuted">
        These are our estimates of typical prices. Your store and your restaurant may be quite different.
      </AppText>
    </>
  );
}
