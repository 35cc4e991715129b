const splitList = text => text.trim().split(/,\s+/);

export const STUDENT_OCCUPATIONS = splitList(`
  Medical student, Law student, Studying biology, Trainee teacher,
  Studying design, Apprentice carpenter, Psychology student, Trainee chef`);

export const OCCUPATIONS = splitList(`
  Nurse, Primary school teacher, Software developer, Midwife, Translator,
  Physiotherapist, Florist, Civil engineer, Librarian, Vet, Journalist,
  Tax adviser, Graphic designer, Social worker, Dentist, Pastry chef,
  Tram driver, Researcher, Hairdresser, Lawyer, Speech therapist, Optician,
  Product manager, Paramedic, Bookseller, Electrician, Hotel manager,
  Landscape gardener, Data analyst, Music teacher`);

export const SITUATIONS = [
  'new in town since the spring',
  'back home after eight years abroad',
  'born here, but my friends have all moved away',
  'working from home and talking to my plants',
  'here for two years and still finding my people',
  'with free weekday mornings, thanks to shift work',
  'moved for the job and stayed for the bakeries',
  'just unpacked the last box',
  'quiet at first, then not at all',
  'finally with some time for myself',
  'saying yes to more things this year',
  'early riser and keen planner',
  'cheerful and usually five minutes late',
  'a long way from my oldest friends',
];

export const MUM_LINES = [
  'Mum of a toddler who never sits down.',
  'On parental leave, and keen on conversations in full sentences.',
  'Mum of twins, so nothing shocks me.',
  'Single mum, free every other weekend.',
  'Two children at school, and my mornings are mine again.',
  'First baby, many questions. Pram walks welcome.',
  'Mum of three. Happy to meet with or without them.',
];

export const CLOSING_LINES = [
  'I’d rather meet for a quick coffee than text for weeks.',
  'Looking for two or three real friends, not fifty contacts.',
  'Spontaneous plans very welcome.',
  'If we make a plan, I turn up.',
  'German or English, both are fine.',
  'Age doesn’t matter to me. Curiosity does.',
  'Send me a cheer and tell me your favourite spot in town 👋',
  'Hoping for the kind of friend you can ring on a Tuesday.',
  'Small groups suit me best.',
  'Beginners welcome. I’m one too 🙂',
];

export const FIRST_NAMES = splitList(`
  Anna, Mia, Hannah, Clara, Marie, Julia, Laura, Katharina, Johanna, Franziska,
  Theresa, Magdalena, Antonia, Charlotte, Elisa, Paula, Greta, Ida, Frieda, Luisa,
  Carolin, Verena, Stefanie, Sabine, Petra, Birgit, Claudia, Monika, Andrea, Susanne,
  Miriam, Judith, Rebecca, Sarah, Leonie, Annika, Svenja, Maren, Wiebke, Ronja,
  Elif, Zeynep, Aylin, Derya, Selin, Meryem, Esra, Leyla, Yasmin, Samira,
  Fatima, Noor, Rania, Dalia, Shirin, Parisa, Roya, Mina, Priya, Ananya,
  Kavya, Meera, Divya, Isha, Mei, Yuki, Hana, Jiwoo, Linh, Thuy,
  Giulia, Chiara, Francesca, Alessia, Valentina, Martina, Lucía, Carmen, Inés, Paloma,
  Camila, Mariana, Beatriz, Joana, Daniela, Ximena, Chloé, Camille, Amélie, Margaux,
  Zoë, Manon, Élodie, Agnieszka, Kasia, Zofia, Marta, Ola, Tereza, Lenka,
  Eszter, Réka, Ioana, Andreea, Milica, Jelena, Ivana, Lejla, Oksana, Daryna,
  Iryna, Kateryna, Yulia, Nadia, Eleni, Dimitra, Ingrid, Astrid, Freja, Linnea,
  Saga, Aino, Sanne, Femke, Lotte, Emily, Grace, Olivia, Megan, Niamh,
  Aoife, Isla, Amara, Adaeze, Abena, Imani, Zuri, Makeda, Naomi, Maya,
  Tamar, Noa, Alina, Jana, Nina, Tanja, Sonja, Helena, Isabel, Viktoria,
  Marlene, Pia, Romy, Carla, Eva, Ruth, Doris, Heike, Anja, Silke,
  Bettina, Regina, Veronika, Barbara, Christina, Nicole, Melanie, Jasmin, Vanessa, Larissa,
  Anna-Lena, Marie-Luise, Josefine, Emilia, Matilda, Rosa, Alma, Stella, Fiona, Tabea,
  Dana, Livia, Selma, Jule, Kira, Mona, Nele, Rita, Thea, Yara,
  Bianca, Cora, Edith, Gloria, Henriette, Irene, Lydia, Malin, Ramona, Ulrike`);
