import type { Disability } from '@saathi/core/profiles/codes'
import type { Entry, Label } from './entry'

export const DISABILITY_GROUPS = {
  vision: { en: 'Seeing', hi: 'देखना' },
  hearing: { en: 'Hearing', hi: 'सुनना' },
  communication: { en: 'Speaking', hi: 'बोलना' },
  physical: { en: 'Body and movement', hi: 'शरीर और चलना-फिरना' },
  developmental: { en: 'Learning and development', hi: 'सीखना और विकास' },
  mental_health: { en: 'Mental health', hi: 'मानसिक स्वास्थ्य' },
  neurological: { en: 'Brain and nerves', hi: 'दिमाग और नसें' },
  health: { en: 'Long-term health', hi: 'लंबी बीमारियाँ' },
  other: { en: 'Something else', hi: 'कुछ और' },
} satisfies Record<string, Label>

type DisabilityGroup = keyof typeof DISABILITY_GROUPS

export const DISABILITY_ENTRIES: Record<Disability, Entry<DisabilityGroup>> = {
  blind: {
    group: 'vision',
    en: 'Blind',
    hi: 'दृष्टिहीनता',
    also: 'blindness|visually impaired|visual impairment|vision loss|नेत्रहीन|दृष्टिबाधित|दृष्टिहीन|netraheen|drishtibadhit',
  },
  low_vision: {
    group: 'vision',
    en: 'Low vision',
    hi: 'कम दृष्टि',
    also: 'partially sighted|visually impaired|visual impairment|legally blind|अल्प दृष्टि|अल्पदृष्टि|दृष्टिबाधित|कम दिखना|kam dikhna',
  },
  deaf: {
    group: 'hearing',
    en: 'Deaf',
    hi: 'बधिर',
    also: 'deafness|hearing impairment|hearing impaired|sign language|ASL|ISL|श्रवण बाधित|बधिरता|badhir',
  },
  hard_of_hearing: {
    group: 'hearing',
    en: 'Hard of hearing',
    hi: 'कम सुनाई देना',
    also: 'hearing loss|hearing impairment|hearing impaired|HoH|hearing aid|cochlear implant|श्रवण बाधित|ऊँचा सुनना|ऊंचा सुनना|kam sunna',
  },
  deafblind: {
    group: 'hearing',
    en: 'Deafblind',
    hi: 'बधिरांधता (देखने और सुनने की दिव्यांगता)',
    also: 'deaf-blind|deaf blind|deafblindness|Usher syndrome|dual sensory loss|बधिरांध|बधिरान्धता',
  },
  speech_language: {
    group: 'communication',
    en: 'Speech or language disability',
    hi: 'वाक् और भाषा दिव्यांगता',
    also: 'speech impairment|stutter|stammer|aphasia|nonspeaking|non-verbal|AAC|बोलने में कठिनाई|हकलाना|haklana',
  },
  mobility: {
    group: 'physical',
    en: 'Mobility or physical disability',
    hi: 'चलने-फिरने या हाथ-पैर की दिव्यांगता',
    also: 'locomotor disability|orthopaedic|orthopedic|wheelchair|polio|spina bifida|गतिविषयक दिव्यांगता|चलन दिव्यांगता|अस्थि बाधित|पोलियो|व्हीलचेयर',
  },
  limb_difference: {
    group: 'physical',
    en: 'Amputation or limb difference',
    hi: 'हाथ या पैर न होना, या उनकी बनावट अलग होना',
    also: 'amputee|limb loss|prosthetic|artificial limb|अंग विच्छेदन|कृत्रिम अंग',
  },
  spinal_cord_injury: {
    group: 'physical',
    en: 'Spinal cord injury',
    hi: 'रीढ़ की चोट (स्पाइनल कॉर्ड इंजरी)',
    also: 'SCI|paraplegia|quadriplegia|tetraplegia|paralysis|मेरुरज्जु की चोट|रीढ़ की हड्डी की चोट|लकवा',
  },
  cerebral_palsy: {
    group: 'physical',
    en: 'Cerebral palsy',
    hi: 'सेरेब्रल पाल्सी',
    also: 'CP|प्रमस्तिष्कघात|प्रमस्तिष्क घात|सीपी',
  },
  muscular_dystrophy: {
    group: 'physical',
    en: 'Muscular dystrophy',
    hi: 'मस्कुलर डिस्ट्रॉफी',
    also: 'MD|Duchenne|DMD|Becker|मांसपेशी दुर्विकास|मांसपेशियों की कमज़ोरी',
  },
  dwarfism: {
    group: 'physical',
    en: 'Dwarfism or short stature',
    hi: 'छोटा कद (बौनापन)',
    also: 'little person|achondroplasia|छोटा कद|baunapan',
  },
  leprosy_cured: {
    group: 'physical',
    en: 'Affected by leprosy (cured)',
    hi: 'कुष्ठ रोग से मुक्त',
    also: "leprosy cured|Hansen's disease|कुष्ठ रोग|kushth rog",
  },
  acid_attack_survivor: {
    group: 'physical',
    en: 'Acid attack survivor',
    hi: 'एसिड अटैक सर्वाइवर',
    also: 'acid attack victim|acid burns|तेज़ाब हमला|तेजाब हमला पीड़ित|tezaab',
  },
  intellectual: {
    group: 'developmental',
    en: 'Intellectual disability',
    hi: 'बौद्धिक दिव्यांगता',
    also: 'ID|IDD|developmental disability|cognitive disability|बौद्धिक अक्षमता|baudhik divyangta',
  },
  down_syndrome: {
    group: 'developmental',
    en: 'Down syndrome',
    hi: 'डाउन सिंड्रोम',
    also: "Down's syndrome|Downs|trisomy 21",
  },
  autism: {
    group: 'developmental',
    en: 'Autism',
    hi: 'ऑटिज़्म',
    also: "autistic|ASD|autism spectrum disorder|Asperger's|स्वलीनता|ऑटिज्म|आटिज्म",
  },
  adhd: {
    group: 'developmental',
    en: 'ADHD',
    hi: 'एडीएचडी (ADHD)',
    also: 'ADD|attention deficit hyperactivity disorder|ध्यान लगाने में कठिनाई',
  },
  learning: {
    group: 'developmental',
    en: 'Learning disability, such as dyslexia',
    hi: 'सीखने की दिव्यांगता',
    also: 'specific learning disability|SLD|dyslexia|dyscalculia|dysgraphia|dyspraxia|डिस्लेक्सिया|विशिष्ट अधिगम दिव्यांगता',
  },
  mental_health: {
    group: 'mental_health',
    en: 'Mental health condition',
    hi: 'मानसिक स्वास्थ्य की समस्या',
    also: 'mental illness|psychosocial disability|depression|anxiety|bipolar|schizophrenia|PTSD|OCD|मानसिक बीमारी|मानसिक रुग्णता|अवसाद|डिप्रेशन',
  },
  epilepsy: {
    group: 'neurological',
    en: 'Epilepsy',
    hi: 'मिर्गी',
    also: 'seizures|seizure disorder|fits|दौरे|अपस्मार|mirgi',
  },
  brain_injury: {
    group: 'neurological',
    en: 'Brain injury or stroke',
    hi: 'दिमाग की चोट या स्ट्रोक',
    also: 'TBI|ABI|traumatic brain injury|head injury|मस्तिष्क की चोट|सिर की चोट|लकवा|lakwa',
  },
  multiple_sclerosis: {
    group: 'neurological',
    en: 'Multiple sclerosis',
    hi: 'मल्टीपल स्क्लेरोसिस',
    also: 'MS|बहु-स्केलेरोसिस|मल्टीपल स्केलेरोसिस|एमएस',
  },
  parkinsons: {
    group: 'neurological',
    en: "Parkinson's disease",
    hi: 'पार्किंसंस रोग',
    also: 'Parkinsons|Parkinson|PD|पार्किंसन|कंपवात',
  },
  neurological_other: {
    group: 'neurological',
    en: 'Another long-term brain or nerve condition',
    hi: 'दिमाग या नसों की कोई और लंबी बीमारी',
    also: 'chronic neurological condition|ALS|motor neurone disease|ataxia|dystonia|Tourette syndrome|dementia|तंत्रिका रोग|न्यूरोलॉजिकल',
  },
  thalassemia: {
    group: 'health',
    en: 'Thalassemia',
    hi: 'थैलेसीमिया',
    also: 'thalassaemia|thal|blood disorder|थेलेसीमिया|रक्त विकार',
  },
  hemophilia: {
    group: 'health',
    en: 'Hemophilia',
    hi: 'हीमोफीलिया',
    also: 'haemophilia|bleeding disorder|blood disorder|हेमोफीलिया|रक्त विकार',
  },
  sickle_cell: {
    group: 'health',
    en: 'Sickle cell disease',
    hi: 'सिकल सेल रोग',
    also: 'sickle cell anemia|sickle cell anaemia|SCD|blood disorder|सिकल कोशिका रोग|रक्त विकार',
  },
  chronic_illness: {
    group: 'health',
    en: 'Chronic illness',
    hi: 'लंबी बीमारी',
    also: 'long-term illness|ME/CFS|chronic fatigue|long COVID|lupus|POTS|diabetes|पुरानी बीमारी|दीर्घकालिक रोग',
  },
  chronic_pain: {
    group: 'health',
    en: 'Chronic pain',
    hi: 'लंबे समय का दर्द',
    also: 'fibromyalgia|arthritis|migraine|Ehlers-Danlos|पुराना दर्द|गठिया',
  },
  multiple: {
    group: 'other',
    en: 'Multiple disabilities',
    hi: 'बहु दिव्यांगता',
    also: 'more than one disability|एक से अधिक दिव्यांगता|बहुदिव्यांगता',
  },
  other: {
    group: 'other',
    en: 'Another disability',
    hi: 'कोई और दिव्यांगता',
    also: 'other|not listed|something else|अन्य',
  },
}
