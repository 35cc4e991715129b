/** Bio sentences by interest key. */
export const INTEREST_LINES = {
  hiking: [
    'Most Saturdays I’m on the first train out, boots already on.',
    'I hike for the view, but mostly for the cake at the hut.',
    'My list of trails is long and my walking pace is chatty.',
  ],
  walking: [
    'A long walk and a proper talk fix almost everything.',
    'I do my ten thousand steps along the river, in any weather.',
  ],
  cycling: [
    'I cycle everywhere and can mend your puncture.',
    'Planning a week by bike along the Danube this summer.',
  ],
  camping: [
    'I own a tent for three and have only ever filled it with me.',
    'Happiest waking up in a field with a camping stove.',
  ],
  gardening: [
    'My balcony has eleven tomato plants and one chair.',
    'Finally got an allotment, so there will be courgettes for everyone.',
  ],
  nature: [
    'I will stop mid-sentence to point at a bird.',
    'Give me a forest over a shopping street any day.',
  ],
  skiing: [
    'In winter I’m looking for someone to share the drive to the slopes.',
    'Learned to ski late. Blue runs and long lunches.',
  ],
  sailing: [
    'Just passed my sailing licence and need a crew of one.',
    'If there’s wind, I’m on the lake.',
  ],
  travel: [
    'Night trains are my favourite way to start a weekend.',
    'Always planning the next trip. Slovenia is top of the list.',
    'I travel with hand luggage and far too many notes.',
  ],
  yoga: [
    'Yoga twice a week, and I still can’t do a headstand.',
    'Looking for someone to get me to the 7 am yoga class.',
    'In summer my mat lives in the park.',
  ],
  pilates: [
    'New to Pilates and still surprised how much it hurts.',
    'Pilates first, pastries after.',
  ],
  running: [
    'Training for my first half marathon, slowly.',
    'I run 5 km at a pace where we can still talk.',
  ],
  fitness: [
    'I’d go to the gym far more often if someone expected me there.',
    'Started lifting weights last year and won’t stop going on about it.',
  ],
  swimming: [
    'I swim outdoors from April to October, with some screaming.',
    'Trying to swim in every lake I can reach by train.',
  ],
  climbing: [
    'Need a climbing partner for weekday evenings.',
    'I boulder badly and with great enthusiasm.',
  ],
  dancing: [
    'Signed up for salsa and don’t want to be the only beginner.',
    'First on the dance floor, home by midnight.',
  ],
  tennis: [
    'Picked up my tennis racket again after ten years.',
    'I have a court booked on Thursdays and nobody to lose to.',
  ],
  football: [
    'Our five-a-side team is always one short.',
    'Will watch any women’s football game, anywhere.',
  ],
  volleyball: [
    'Beach volleyball as soon as it’s warm enough.',
    'I have a net and a ball, and need three more players.',
  ],
  coffee: [
    'On a mission to find the best flat white in town.',
    'I can make one coffee last a whole life story.',
    'I keep a ranked list of cafés and am open to arguments.',
  ],
  brunch: [
    'I believe brunch should last until about four.',
    'Sunday means pancakes, and there’s room at the table.',
  ],
  cooking: [
    'I’m cooking my way through my grandmother’s recipe book.',
    'Dreaming of a monthly supper club with six women and one big pot.',
    'Dumpling evenings are better with more hands.',
  ],
  baking: [
    'My sourdough starter is called Gertrud.',
    'I bake when I’m stressed and need help eating it.',
  ],
  wine: [
    'I know just enough about wine to choose the second cheapest.',
    'A vineyard walk with a glass at the end is my ideal afternoon.',
  ],
  restaurants: [
    'Let’s order everything and share.',
    'I read the menu three days before we go.',
  ],
  vegan: [
    'Vegan for five years, and I know where the good cake is.',
    'I can win anyone over to tofu.',
  ],
  picnics: [
    'There’s a picnic blanket in my bag from May onwards.',
    'You bring bread, I’ll bring the rest.',
  ],
  books: [
    'I want to start a book club where we really read the book.',
    'Three novels on the go and none of them finished.',
    'I can’t walk past a bookshop. You’ve been warned.',
  ],
  cinema: [
    'Small cinemas, original versions, long talks afterwards.',
    'I stay for the credits.',
  ],
  theatre: [
    'I often have a spare theatre ticket.',
    'I joined an improv group and it’s the best thing I’ve done in years.',
  ],
  museums: [
    'I read every sign in the museum, sorry.',
    'Rainy Sundays are for exhibitions and the museum café.',
  ],
  art: [
    'I go to gallery openings and have opinions.',
    'I could look at one painting for half an hour.',
  ],
  concerts: [
    'Tired of going to gigs on my own.',
    'Indie bands in tiny venues, and sometimes a symphony.',
  ],
  history: [
    'Walk through the old town with me and you get a free tour.',
    'I plan holidays around ruins.',
  ],
  podcasts: [
    'Half my sentences start with “I heard this on a podcast”.',
    'Happy to swap podcast tips.',
  ],
  series: [
    'Sofa, snacks and a good crime series count as plans.',
    'I need someone to discuss season finales with.',
  ],
  photography: [
    'I carry an old film camera everywhere.',
    'Up for photo walks, even at sunrise.',
  ],
  painting: [
    'I sketch in cafés and would enjoy company.',
    'Watercolours are my way of switching off.',
  ],
  writing: [
    'On chapter four of my novel, for the third year running.',
    'Looking for someone to write beside in a quiet café.',
  ],
  pottery: [
    'All my friends get wonky mugs for their birthdays.',
    'Tuesday is pottery night.',
  ],
  knitting: [
    'I knit on trains, in parks and during meetings.',
    'Currently knitting a jumper that may never end.',
  ],
  crafts: [
    'My kitchen table is mostly glue and fabric.',
    'I start a new craft every season.',
  ],
  singing: [
    'Alto in a choir, soprano in the shower.',
    'Never say no to karaoke.',
  ],
  music: [
    'I play the cello and miss playing with others.',
    'Four chords on the guitar and no shame.',
  ],
  festivals: [
    'Already have tickets for two festivals next summer.',
    'Street festivals, food stalls, live music: I’m there.',
  ],
  parties: [
    'I miss having friends to get ready with before a night out.',
    'I throw a good kitchen party.',
  ],
  comedy: [
    'I go to open mic nights and laugh loudly at everyone.',
    'Stand-up, but never in the front row.',
  ],
  boardgames: [
    'I own forty board games and explain the rules patiently.',
    'Games night at mine? I’m a fairly good loser.',
  ],
  gaming: [
    'Cosy video games and a pot of tea.',
    'Looking for a second player.',
  ],
  quizzes: [
    'Our pub quiz team needs someone who knows about sport.',
    'I know all the capitals and nothing useful.',
  ],
  markets: [
    'Everything in my flat is from a flea market.',
    'I’ll get up at six for a good flea market.',
  ],
  fashion: [
    'Second-hand shops are my sport.',
    'I sew my own clothes, with pockets.',
  ],
  languages: [
    'Learning Italian, and happy to help with your German.',
    'I speak three languages and mix up all of them.',
  ],
  volunteering: [
    'On Fridays I help out at the food bank.',
    'I read with children at the library once a week.',
  ],
  meditation: [
    'Trying to slow down a little this year.',
    'Ten quiet minutes every morning keep me friendly.',
  ],
  sustainability: [
    'I help run a repair café. Bring your toaster.',
    'I organise clothes swaps.',
  ],
  dogs: [
    'My beagle Otto needs new friends too.',
    'I come with a very polite rescue dog.',
  ],
  science: [
    'I’ll drag you to public lectures and buy the drinks after.',
    'I own a telescope and a big flask.',
  ],
  technology: [
    'I build small, useless robots for fun.',
    'I teach a coding class for girls.',
  ],
  business: [
    'Just went freelance and miss having colleagues.',
    'Happy to share a desk and a lunch break.',
  ],
};
