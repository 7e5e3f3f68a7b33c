import type { Country } from '@saathi/core/places/countries'
import type { Disability, Interest, TalkPreference } from '@saathi/core/profiles/codes'

export const LABEL = 'A sample profile, not a real person.\nनमूना प्रोफ़ाइल, कोई असली व्यक्ति नहीं।'

export const NAMES: Record<Country, Record<'woman' | 'man', string[]>> = {
  IN: {
    woman: ['Asha', 'Meera', 'प्रिया', 'Farah', 'Lakshmi', 'सीमा', 'Gurleen', 'Anjali', 'Tara'],
    man: ['Ravi', 'Imran', 'अमित', 'Karthik', 'Joseph', 'मोहन', 'Dev', 'Kabir', 'Nikhil'],
  },
  US: {
    woman: ['Maya', 'Grace', 'Sofia', 'Keisha', 'Hannah', 'Lin', 'Nora', 'Ruth', 'Ava'],
    man: ['Ben', 'Marcus', 'Diego', 'Sam', 'Tom', 'Omar', 'Eli', 'Noah', 'Luis'],
  },
}

type Life = {
  bio: string
  interests: Interest[]
  disabilities: Disability[]
  talkPreferences: TalkPreference[]
}

/** Invented lives whose parts fit together, with interests that overlap. */
export const LIVES: Life[] = [
  {
    bio: 'Old film songs, strong tea and a long audiobook make my day.',
    interests: ['music', 'singing', 'audiobooks', 'chess', 'cooking'],
    disabilities: ['blind'],
    talkPreferences: ['screen_reader'],
  },
  {
    bio: 'I study design and take my camera everywhere.',
    interests: ['photography', 'painting', 'travel', 'movies', 'sign_language'],
    disabilities: ['deaf'],
    talkPreferences: ['text_only', 'sign_language'],
  },
  {
    bio: 'I play chess on Sundays and read mysteries the rest of the week.',
    interests: ['chess', 'books', 'music', 'technology', 'travel'],
    disabilities: ['cerebral_palsy'],
    talkPreferences: ['time_to_reply', 'communication_aid'],
  },
  {
    bio: 'I love to dance and to cook for my friends.',
    interests: ['dance', 'cooking', 'music', 'movies', 'pets'],
    disabilities: ['down_syndrome'],
    talkPreferences: ['simple_sentences'],
  },
  {
    bio: 'Ask me about trains. I also like quiet walks and hard puzzles.',
    interests: ['trains', 'puzzles', 'nature', 'chess', 'video_games'],
    disabilities: ['autism'],
    talkPreferences: ['text_only'],
  },
  {
    bio: 'I never miss a match, and I am always planning the next trip.',
    interests: ['cricket', 'basketball', 'para_sports', 'travel', 'music'],
    disabilities: ['spinal_cord_injury', 'mobility'],
    talkPreferences: [],
  },
  {
    bio: 'I grow tomatoes on my balcony and write short poems.',
    interests: ['gardening', 'poetry', 'books', 'yoga', 'cooking'],
    disabilities: ['multiple_sclerosis'],
    talkPreferences: ['time_to_reply'],
  },
  {
    bio: 'Board games, bad jokes and good food. I am new in town.',
    interests: ['board_games', 'comedy', 'eating_out', 'movies', 'books'],
    disabilities: ['hard_of_hearing', 'adhd'],
    talkPreferences: [],
  },
  {
    bio: 'I am learning the guitar, and I swim twice a week.',
    interests: ['instruments', 'music', 'swimming', 'podcasts', 'volunteering'],
    disabilities: ['low_vision'],
    talkPreferences: [],
  },
]
