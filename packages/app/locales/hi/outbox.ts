import type { Translation } from '../translation'

export const outbox: Translation<'outbox'> = {
  refused: {
    request: 'आपका दोस्ती का अनुरोध नहीं भेजा गया',
    answer: 'दोस्ती के अनुरोध में आपका बदलाव सहेजा नहीं गया',
    block: 'ब्लॉक नहीं हो पाया',
    report: 'आपकी रिपोर्ट नहीं भेजी गई',
    change: 'आपका बदलाव सहेजा नहीं गया',
  },
  triedLater: 'यह इंटरनेट आने तक रुका हुआ था। हमने इसे भेजने की कोशिश की, पर यह पूरा नहीं हुआ।',
  stranded: {
    title: 'आपकी लिखी बात नहीं भेजी गई',
    reason: 'आप अब उस समूह में नहीं हैं। अपनी लिखी बात रखनी हो, तो उसे अभी कॉपी कर लें।',
  },
  understood: 'ठीक है',
}
