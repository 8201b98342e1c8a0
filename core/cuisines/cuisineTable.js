function defineCuisine(name, illustration, { chains = '', keywords, hints = '' }) {
  return { name, illustration, chains, keywords, hints };
}

/**
 * Each phrase list is comma-separated. `chains` identify a cuisine, `keywords` indicate it, and `hints`
 * are shared by several cuisines, so they count only when nothing stronger matches.
 */
export const CUISINES = [
  defineCuisine('Pizza', 'pizza', {
    chains: `Domino's, Papa John's, Little Caesars, Papa Murphy's, Franco Manca, Sbarro, Lou Malnati's,
      Giordano's, Oven Story, La Pino'z, Mellow Mushroom, PizzaExpress, Telepizza, Round Table, PHD`,
    keywords: 'pizza, pizzeria, margherita, pepperoni, calzone',
    hints: 'slice, crust',
  }),
  defineCuisine('Burgers', 'hamburger', {
    chains: `McDonald's, Five Guys, Wendy's, Shake Shack, In-N-Out, Whataburger, Jack in the Box, Sonic,
      Carl's Jr, Hardee's, Culver's, White Castle, Smashburger, Fatburger, Red Robin, Steak 'n Shake, A&W,
      Checkers, Rally's, Harvey's, Hungry Jack's, Grill'd, Hans im Glück, Peter Pane, Byron, GBK, Wimpy`,
    keywords: 'burger, hamburger, cheeseburger, whopper, big mac, slider, burgermeister',
    hints: 'patty, smash',
  }),
  defineCuisine('Chicken', 'poultry-leg', {
    chains: `KFC, Popeyes, Chick-fil-A, Wingstop, Nando's, Raising Cane's, Zaxby's, Bojangles, Jollibee,
      El Pollo Loco, Red Rooster, Oporto, Morley's, Swiss Chalet, Mary Brown's, Richeese, Church's`,
    keywords: 'fried chicken, hot chicken, wings, peri peri, piri piri, rotisserie',
    hints: 'chicken, nugget, tender, hähnchen, pollo',
  }),
  defineCuisine('Chinese', 'takeout-box', {
    chains: "Panda Express, P.F. Chang's, Din Tai Fung, Pei Wei, Haidilao, Tim Ho Wan",
    keywords: `chinese, china, chinesisch, szechuan, sichuan, hunan, cantonese, peking, beijing, shanghai,
      hong kong, dim sum, dimsum, chow mein, lo mein, kung pao, wonton, general tso, hot pot, orange chicken`,
    hints: 'wok, dumpling, dragon, noodle, bao, mandarin, chopstick, fried rice, momo',
  }),
  defineCuisine('Indian', 'curry-rice', {
    chains: "Dishoom, Haldiram's, Saravana Bhavan, Behrouz, Faasos, Bikanervala, Mowgli, Barbeque Nation",
    keywords: `indian, india, indisch, biryani, tandoor, tandoori, masala, tikka, naan, dosa, idli, paneer,
      punjab, punjabi, bombay, mumbai, delhi, dhaba, balti, korma, vindaloo, samosa, thali, butter chicken`,
    hints: 'curry, taj, mahal, spice, dal, roti, chaat, himalayan',
  }),
  defineCuisine('Japanese', 'sushi', {
    chains: 'wagamama, itsu, Wasabi, Yoshinoya, HokBen, Benihana, Marugame, Sukiya, Nobu',
    keywords: `japanese, japanisch, sushi, ramen, teriyaki, udon, bento, izakaya, hibachi, katsu, tempura,
      sashimi, yakitori, donburi, tokyo, osaka, maki, nigiri, gyoza`,
    hints: 'sakura, miso',
  }),
  defineCuisine('Mexican', 'taco', {
    chains: "Chipotle, Qdoba, Moe's Southwest, Guzman y Gomez, Wahaca, Baja Fresh, Zambrero, Cafe Rio",
    keywords: `mexican, mexicana, mexikanisch, taco, taqueria, burrito, quesadilla, enchilada, nachos, tex mex,
      tortilla, birria, fajita`,
    hints: 'cantina, salsa',
  }),
  defineCuisine('Thai', 'hot-pepper', {
    chains: 'Giggling Squid, Busaba',
    keywords: 'thai, bangkok, siam, tom yum, pad see ew, massaman, panang',
  }),
  defineCuisine('Vietnamese', 'steaming-bowl', {
    keywords: 'vietnamese, vietnam, vietnamesisch, viet, pho, banh mi, saigon, hanoi',
  }),
  defineCuisine('Korean', 'pot-of-food', {
    chains: 'Bonchon, Kyochon',
    keywords: 'korean, korea, koreanisch, seoul, kimchi, bibimbap, bulgogi, tteokbokki, gangnam',
  }),
  defineCuisine('Indonesian', 'cooked-rice', {
    chains: 'Solaria, Gacoan, Es Teler 77',
    keywords: `indonesian, nasi, ayam, bakso, bakmi, sate, soto, padang, rendang, warung, warteg, geprek,
      martabak, goreng, bebek`,
    hints: 'mie, satay, sambal',
  }),
  defineCuisine('Italian', 'spaghetti', {
    chains: "Olive Garden, Vapiano, Zizzi, Prezzo, Carrabba's, Maggiano's, Fazoli's, Carluccio's",
    keywords: `italian, italia, italiano, italienisch, pasta, trattoria, osteria, ristorante, spaghetti,
      lasagna, lasagne, risotto, gnocchi, carbonara, penne`,
    hints: 'cucina, napoli, roma',
  }),
  defineCuisine('Middle Eastern', 'stuffed-flatbread', {
    chains: 'Halal Guys, Comptoir Libanais, Naf Naf',
    keywords: `middle eastern, kebab, kebap, kabob, döner, shawarma, falafel, hummus, lebanese, turkish, persian,
      istanbul, beirut, dürüm`,
    hints: 'halal, mezze',
  }),
  defineCuisine('Mediterranean', 'olive', {
    chains: 'Cava',
    keywords: 'mediterranean, greek, griechisch, gyro, souvlaki, tzatziki, tapas, paella, taverna',
    hints: 'pita',
  }),
  defineCuisine('Barbecue', 'cut-of-meat', {
    chains: "Outback, Texas Roadhouse, LongHorn, Dickey's, Famous Dave's",
    keywords: 'bbq, barbecue, barbeque, smokehouse, steakhouse, brisket, ribs',
    hints: 'steak',
  }),
  defineCuisine('Seafood', 'fried-shrimp', {
    chains: "Long John Silver's, Captain D's, Nordsee",
    keywords: 'seafood, fish and chips, fish & chips, chippy, lobster, crab, oyster',
    hints: 'fish, shrimp, fisch',
  }),
  defineCuisine('Sandwiches', 'sandwich', {
    chains: `Subway, Jimmy John's, Jersey Mike's, Panera, Potbelly, Quiznos, Pret, Arby's, Which Wich,
      Portillo's`,
    keywords: 'sandwich, sandwiches, subs, deli, hoagie, cheesesteak, panini',
    hints: 'wrap, baguette',
  }),
  defineCuisine('Healthy', 'green-salad', {
    chains: 'sweetgreen, Chopt, Freshii, Jamba, Dean & David, SaladStop, Leon, EatFit',
    keywords: 'salad, salat, poke, acai, smoothie, healthy',
    hints: 'juice, vegan, bowl, greens',
  }),
  defineCuisine('Breakfast', 'pancakes', {
    chains: "IHOP, Denny's, Waffle House, Cracker Barrel, First Watch",
    keywords: 'breakfast, brunch, pancake, bagel, omelette, frühstück',
    hints: 'diner, egg, waffle, biscuit',
  }),
  defineCuisine('Coffee & tea', 'hot-beverage', {
    chains: "Starbucks, Dunkin', Tim Hortons, Caffè Nero, Peet's, Chatime, Gong Cha, Chaayos, Janji Jiwa",
    keywords: 'coffee, kaffee, kopi, espresso, boba, bubble tea, latte, cappuccino',
    hints: 'cafe, caffe, tea, chai',
  }),
  defineCuisine('Desserts', 'shortcake', {
    chains: `Krispy Kreme, Baskin-Robbins, Dairy Queen, Cold Stone, Crumbl, Ben & Jerry's, Cinnabon, Greggs,
      Red Mango, Mixue, Theobroma`,
    keywords: `dessert, ice cream, gelato, creamery, donut, doughnut, bakery, bäckerei, patisserie, cookie,
      cupcake, frozen yogurt, bolu, kue, brownie`,
    hints: 'cake, bake, chocolate, sweets, crepe',
  }),
  defineCuisine('Groceries', 'shopping-cart', {
    chains: `7-Eleven, Walgreens, CVS, Walmart, Target, Aldi, Lidl, Tesco, Sainsbury's, Asda, Co-op, Waitrose,
      Morrisons, Safeway, Kroger, Wawa, DashMart, Gopuff, Rewe, Edeka, Flink, Indomaret, Alfamart, Instamart`,
    keywords: 'grocery, groceries, supermarket, supermarkt, convenience',
    hints: 'mart',
  }),
];
