export const TERMS_OF_USE = {
  title: 'Terms of use',
  summary:
    'Doughkeep helps you see what delivery costs and keep more of that money. By using it, you agree to these terms.',
  sections: [
    {
      heading: 'Using Doughkeep',
      paragraphs: [
        'Doughkeep is for your personal use. Your orders, photos and everything else you add remain yours. You let us handle them only to run the features you choose, as the privacy policy describes.',
        'Doughkeep isn’t connected to or endorsed by any delivery service or restaurant. Their names belong to them.',
      ],
    },
    {
      heading: 'The numbers are a guide',
      paragraphs: [
        'Screenshots can be misread, so check your orders before you confirm them. Estimates, exchange rates, recipe costs and the prices of things you could have bought are approximate.',
        '“Money kept” is what you would usually have spent on delivery. Doughkeep doesn’t hold or move any money, and nothing in it is financial or medical advice.',
      ],
    },
    {
      heading: 'Recipes and meal ideas',
      paragraphs: [
        'Meal ideas can mistake one ingredient for another, and they don’t know about your allergies or how long that chicken has been there. Check labels and dates, and cook food through.',
      ],
    },
    {
      heading: 'Doughkeep Plus',
      paragraphs: [
        'Plus is a weekly or yearly subscription, billed by the App Store or Google Play at the price shown before you buy. It renews automatically until you cancel it in your store account. To avoid the next charge, cancel at least 24 hours before it renews.',
        'If you’re offered a free trial, it becomes a paid subscription when it ends, unless you cancel in time. Refunds follow your store’s rules.',
        'Deleting the app, your data or your account doesn’t cancel a subscription.',
        'When Plus ends, your data stays. Extra goals become read-only, and you can’t start a new block, budget or gym lock.',
      ],
    },
    {
      heading: 'Blocks mean it',
      paragraphs: [
        'A block runs to its end date, even if your subscription ends first. The only way to end it early in the app is “I ordered”, which resets your streak. That button is always free.',
        'Blocking relies on permissions that you and your phone control, so we can’t promise it will stop every app, website or order.',
      ],
    },
    {
      heading: 'Accounts and groups',
      paragraphs: [
        'Sign in only with an email address that is yours, and keep that inbox safe: whoever can read it can get into your account.',
        'Choose display names and group names that are kind and don’t impersonate anyone. Send only pictures that you have the right to use. Don’t overload the service or try to reach other people’s data. We may remove accounts and groups that break these rules.',
      ],
    },
    {
      heading: 'What we can promise',
      paragraphs: [
        'We work to keep Doughkeep running well, but it is provided as it is. Features can change, and reading pictures, groups and backup may sometimes be unavailable. Without a backup, data that is only on your phone is lost with the phone.',
        'As far as the law allows, we aren’t liable for losses that come from using Doughkeep or relying on its figures. Nothing here takes away your rights as a consumer.',
      ],
    },
    {
      heading: 'Changes and leaving',
      paragraphs: [
        'If these terms change, the new version appears here. You can leave at any time with “Delete everything” in Settings.',
      ],
    },
  ],
};
