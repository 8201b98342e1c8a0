import { searchIngredients } from '@doughkeep/core/recipes';
import { formatCount } from '@doughkeep/core/text';
import magnifyingGlass from '@iconify-icons/fluent-emoji-flat/magnifying-glass-tilted-left';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { Heading } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Column, Row } from '@/components/Layout';
import { Screen, SCREEN_CONTENT_STYLE } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { StateMessage } from '@/components/StateMessage';
import { FOOD_ILLUSTRATIONS } from '@/constants/foodIllustrations';
import { useKitchen } from '@/hooks/useKitchen';

/** A page of every ingredient as a toggle. The children go above the search field. */
export function IngredientPicker({ header, onToggle, onDone, children }) {
  const { meals, ingredients: selectedIngredients } = useKitchen();
  const [query, setQuery] = useState('');

  function renderGroup({ item: group }) {
    return (
      <Column gap={8}>
        <Heading>{group.name}</Heading>
        <Row wrap gap={8}>
          {group.ingredients.map((ingredient) => (
            <Chip
              key={ingredient.id}
              role="checkbox"
              label={ingredient.name}
              illustration={FOOD_ILLUSTRATIONS[ingredient.illustration]}
              isSelected={selectedIngredients.includes(ingredient)}
              onPress={() => onToggle(ingredient.id)}
            />
          ))}
        </Row>
      </Column>
    );
  }

  const promptLabel = selectedIngredients.length === 0 ? 'See meal ideas' : 'Pick a few more';
  const doneLabel = meals.length === 0 ? promptLabel : `See ${formatCount(meals.length, 'meal idea')}`;

  return (
    <Screen
      header={header}
      footer={<Button label={doneLabel} isDisabled={meals.length === 0} onPress={onDone} />}
      isScrollable={false}
    >
      <FlatList
        data={searchIngredients(query)}
        keyExtractor={(group) => group.name}
        renderItem={renderGroup}
        initialNumToRender={2}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        ListHeaderComponent={
          <Column>
            {query === '' && children}
            <SearchField label="Search ingredients" value={query} onChange={setQuery} />
          </Column>
        }
        ListEmptyComponent={
          <StateMessage
            source={magnifyingGlass}
            title="No match"
            message="None of our recipes use that. Try something close to it."
          />
        }
      />
    </Screen>
  );
}
