import { FactList } from './FactList';

const FACTS = [
  {
    icon: 'images-outline',
    tint: 'tintBlue',
    title: 'Only the pictures you pick',
    subtitle: 'Order screenshots and fridge photos, including any name or address they show.',
  },
  {
    icon: 'cloud-upload-outline',
    tint: 'tintPurple',
    title: 'Read on Doughkeep’s server',
    subtitle: 'If another company would help read them, we name it and ask you first.',
  },
  {
    icon: 'trash-outline',
    tint: 'tintGreen',
    title: 'Never kept by us',
    subtitle: 'Each picture is read and thrown away. Your orders stay on this phone.',
  },
];

/** What allowing AI sends where. It is shown wherever the user can give that consent. */
export function AiConsentFacts() {
  return <FactList facts={FACTS} />;
}
