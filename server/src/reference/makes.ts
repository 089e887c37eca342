import type { CarMake } from '@car-marketplace/contract/reference/records';

/** A name, then other ways to write it: `Camry, камри`. */
type Spelled = string;

/** Makes and their models, each model with its trims. The Russian spellings are model-written. */
const MAKES: Record<Spelled, Record<Spelled, string>> = {
  'Lada, Lada (ВАЗ), ВАЗ (Lada), лада, ваз, vaz, жигули': {
    'Granta, гранта': 'Standard, Classic, Comfort, Luxe',
    'Vesta, веста': 'Classic, Comfort, Life, Enjoy, Techno',
    'Largus, ларгус': 'Classic, Comfort, Luxe',
    'Niva Legend, нива легенд': 'Classic, Luxe, Urban',
    'Niva Travel, нива тревел': 'Classic, Comfort, Luxe',
    'XRAY, иксрей, х рей': 'Optima, Comfort, Luxe',
    'Priora, приора': 'Norma, Luxe',
    'Kalina, калина': 'Standard, Norma, Luxe',
    '2114, четырнадцатая': 'Standard, Luxe',
    '2107, семёрка': 'Standard',
  },
  'Toyota, тойота, тоёта': {
    'Camry, камри, кэмри': 'Standard, Elegance, Prestige, Luxe',
    'Corolla, королла, корола': 'Classic, Comfort, Prestige',
    'RAV4, рав4': 'Standard, Comfort, Prestige',
    'Land Cruiser, ленд крузер, крузак': 'Elegance, Prestige, Executive',
    'Land Cruiser Prado, ленд крузер прадо, prado': 'Comfort, Prestige, Luxe',
    'Highlander, хайлендер': 'Prestige, Luxe',
    'Prius, приус': 'S, G',
    'Hilux, хайлюкс': 'Standard, Comfort',
  },
  'Kia, киа, кия': {
    'Rio, рио': 'Classic, Comfort, Luxe, Prestige',
    'Ceed, сид': 'Comfort, Luxe, Prestige',
    'Sportage, спортейдж, спортаж': 'Comfort, Luxe, GT Line',
    'Sorento, соренто': 'Luxe, Prestige, Premium',
    'Optima, оптима': 'Comfort, Luxe, GT Line',
    'Seltos, селтос': 'Comfort, Luxe, Prestige',
  },
  'Hyundai, хендай, хёндэ, хундай, хюндай': {
    'Solaris, солярис, соларис': 'Active, Comfort, Elegance',
    'Creta, крета': 'Active, Comfort, Travel',
    'Tucson, туссан, туксон': 'Family, Lifestyle, Prestige',
    'Santa Fe, санта фе': 'Family, Lifestyle, High-Tech',
    'Elantra, элантра': 'Active, Elegance',
    'Sonata, соната': 'Comfort, Style, Business',
  },
  'Volkswagen, фольксваген, фольц, vw': {
    'Polo, поло': 'Trendline, Comfortline, Highline',
    'Tiguan, тигуан': 'Trendline, Comfortline, Highline',
    'Touareg, туарег': 'Business, R-Line',
    'Passat, пассат': 'Comfortline, Highline',
    'Golf, гольф': 'Trendline, Comfortline',
    'Jetta, джетта': 'Trendline, Comfortline',
  },
  'Nissan, ниссан, нисан': {
    'X-Trail, икстрейл, х трейл': 'XE, SE, LE',
    'Qashqai, кашкай': 'XE, SE, LE',
    'Leaf, лиф': 'S, X, G',
  },
  'Skoda, шкода': {
    'Octavia, октавия': 'Active, Ambition, Style',
    'Rapid, рапид': 'Active, Ambition, Style',
    'Kodiaq, кодиак': 'Ambition, Style, Sportline',
  },
  'Renault, рено': {
    'Logan, логан': 'Access, Life, Drive',
    'Duster, дастер': 'Life, Drive, Style',
    'Sandero, сандеро': 'Life, Drive, Stepway',
  },
  'BMW, бмв, бэха': {
    '3 серии, 3 series, трёшка': 'SE, Sport Line, M Sport',
    '4 серии, 4 series': 'Sport Line, M Sport',
    '5 серии, 5 series, пятёрка': 'Business, Luxury, M Sport',
    'X1, х1, икс1': 'Advantage, xLine',
    'X3, х3, икс3': 'Urban, xLine, M Sport',
    'X5, х5, икс5': 'Business, xLine, M Sport',
    'X6, х6, икс6': 'Luxury, M Sport',
  },
  'Mercedes-Benz, mercedes, мерседес, мерседес бенц': {
    'C-Класс, c class, с класс, ц класс': 'Premium, Sport',
    'E-Класс, e class, е класс, ешка': 'Premium, Sport, Exclusive',
    'GLC, глц': 'Premium, Sport',
  },
  'Audi, ауди': {
    'A4, а4': 'Design, Sport',
    'A6, а6': 'Business, Sport',
    'Q5, ку5': 'Design, Sport',
    'Q7, ку7': 'Business, S line',
  },
  'Ford, форд': {
    'Focus, фокус': 'Ambiente, Trend, Titanium',
    'Kuga, куга': 'Trend, Titanium',
    'Mondeo, мондео': 'Trend, Titanium',
    'Transit, транзит': 'Base, Trend',
  },
  'Honda, хонда': {
    'CR-V, срв, црв': 'Elegance, Executive',
    'Accord, аккорд': 'Elegance, Executive',
    'Freed, фрид': 'G, Hybrid G',
    'Stepwgn, степвагон': 'G, Spada',
  },
  'Mazda, мазда': {
    '3': 'Drive, Active',
    '6': 'Drive, Active, Supreme',
    'CX-5, сх5': 'Drive, Active, Supreme',
  },
  'Mitsubishi, мицубиси, митсубиси, митсубиши, мицубиши': {
    'Outlander, аутлендер': 'Invite, Intense, Instyle',
    'Pajero Sport, паджеро спорт': 'Intense, Instyle',
    'Lancer, лансер, ланцер': 'Invite, Intense',
    'L200, л200': 'Invite, Intense',
  },
  'Haval, хавал, хавейл': { 'Jolion, джолион': 'Comfort, Elite, Premium', 'F7, ф7': 'Elite' },
  'Chery, чери, черри': {
    'Tiggo 4, тигго 4': 'Comfort, Cosmo',
    'Tiggo 7 Pro Max, тигго 7 про макс': 'Elite, Prestige, Ultimate',
    'Arrizo 8, арризо 8': 'Prestige, Ultimate',
  },
  'Geely, джили': {
    'Coolray, кулрей': 'Comfort, Luxury, Flagship',
    'Monjaro, монжаро, монджаро': 'Luxury, Flagship',
    'Atlas Pro, атлас про': 'Luxury, Flagship',
  },
  'Lexus, лексус': { 'RX, рх': 'Executive, Premium, F Sport', ES: 'Comfort, Luxury', NX: '' },
  'Land Rover, ленд ровер, лэнд ровер': {
    'Range Rover Sport, рендж ровер спорт, рейндж ровер спорт': 'SE, HSE',
    'Range Rover Evoque, рендж ровер эвок': 'Pure, SE',
  },
  'Chevrolet, шевроле, шеви': { 'Niva, нива, шнива': 'L, LC, GLC', 'Cruze, круз': 'LS, LT' },
  'Subaru, субару': { 'Forester, форестер': 'Comfort, Premium', 'Outback, аутбек': 'Premium' },
  'Porsche, порше': { 'Cayenne, кайен': 'Base, Platinum', 'Macan, макан': 'Base, S' },
  'УАЗ, uaz': { 'Patriot, патриот': 'Classic, Optimum, Luxe' },
  'Changan, чанган': { 'Alsvin, алсвин': 'Comfort, Luxe' },
  'Opel, опель': { 'Astra, астра': 'Essentia, Enjoy, Cosmo' },
  'Volvo, вольво': { 'XC60, хс60': 'Momentum, Inscription' },
  'Suzuki, сузуки, судзуки': { 'Grand Vitara, гранд витара': 'JLX-A, JLX-E' },
  'Omoda, омода': { 'C5, с5, ц5': 'Joy, Lifestyle, Ultimate' },
  'Tank, танк, тэнк': { '300': 'Adventure, Premium' },
  'Exeed, эксид': { VX: 'Luxury, President' },
  'Li Auto, Li Auto (Lixiang), lixiang, лисян, ли авто': { 'L7, л7': 'Pro, Max' },
  'Zeekr, зикр': { '001': 'We, You' },
  'Москвич, moskvich': { '3': 'Standard, Comfort' },
  'Solaris, солярис': { HS: 'Active, Comfort', HC: 'Prime, Family' },
  'Belgee, белджи': { 'X50, х50': 'Active, Style' },
  'Jetour, джетур': { 'X70 Plus, х70 плюс': 'Comfort, Luxury' },
  'Infiniti, инфинити': { 'Q50, ку50': 'Premium, Sport' },
  'Jeep, джип': { 'Grand Cherokee, гранд чероки': 'Limited, Overland' },
  'Peugeot, пежо': { '308': 'Active, Allure', '508': 'Active, Allure' },
  'SsangYong, ссангйонг, саньенг': { 'Kyron, кайрон': '', 'Rexton, рекстон': '' },
  'ГАЗ, gaz': {},
  'Cadillac, кадиллак': {},
  'Citroen, ситроен': {},
  'Daewoo, дэу': {},
  'Datsun, датсун': {},
  'Dodge, додж': {},
  'Fiat, фиат': {},
  'Great Wall, грейт вол': {},
  'Hongqi, хончи': {},
  'Jaecoo, джейку': {},
  'Jaguar, ягуар': {},
  'Jetta, джетта': {},
  'Lifan, лифан': {},
  'Mini, мини': {},
  'Ram, рам': {},
  'Tenet, тенет': {},
  'Tesla, тесла': {},
};

const listed = (text: string) => text.split(', ').filter(Boolean);

function spelled(text: Spelled) {
  const [name = text, ...spellings] = listed(text);
  return { name, spellings };
}

export const BUILT_IN_MAKES: CarMake[] = Object.entries(MAKES).map(([make, models]) => ({
  ...spelled(make),
  models: Object.entries(models).map(([model, trims]) => ({
    ...spelled(model),
    trims: listed(trims),
  })),
}));
