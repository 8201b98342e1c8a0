/** The services that block setup suggests: their Android package names and their websites. */
export const DELIVERY_SERVICES = [
  { name: 'DoorDash', packageNames: ['com.dd.doordash'], domains: ['doordash.com'] },
  { name: 'Uber Eats', packageNames: ['com.ubercab.eats'], domains: ['ubereats.com'] },
  { name: 'Grubhub', packageNames: ['com.grubhub.android'], domains: ['grubhub.com', 'seamless.com'] },
  {
    name: 'Deliveroo',
    packageNames: ['com.deliveroo.orderapp'],
    domains: ['deliveroo.co.uk', 'deliveroo.ie', 'deliveroo.fr', 'deliveroo.it', 'deliveroo.be'],
  },
  {
    name: 'Just Eat',
    packageNames: ['com.justeat.app.uk', 'com.justeat.app.ie', 'com.justeat.app.it'],
    domains: ['just-eat.co.uk', 'just-eat.ie', 'just-eat.es', 'justeat.it'],
  },
  { name: 'Postmates', packageNames: ['com.postmates.android'], domains: ['postmates.com'] },
  {
    name: 'SkipTheDishes',
    packageNames: ['com.ncconsulting.skipthedishes_android'],
    domains: ['skipthedishes.com'],
  },
  { name: 'Wolt', packageNames: ['com.wolt.android'], domains: ['wolt.com'] },
  { name: 'Glovo', packageNames: ['com.glovo'], domains: ['glovoapp.com'] },
  { name: 'Swiggy', packageNames: ['in.swiggy.android'], domains: ['swiggy.com'] },
  { name: 'Zomato', packageNames: ['com.application.zomato'], domains: ['zomato.com'] },
  {
    name: 'foodpanda',
    packageNames: ['com.global.foodpanda.android'],
    domains: [
      'foodpanda.com',
      'foodpanda.sg',
      'foodpanda.my',
      'foodpanda.ph',
      'foodpanda.pk',
      'foodpanda.hk',
    ],
  },
  {
    name: 'Lieferando',
    packageNames: ['com.yopeso.lieferando'],
    domains: ['lieferando.de', 'lieferando.at'],
  },
];
