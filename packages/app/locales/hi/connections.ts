import type { Translation } from '../translation'

export const connections: Translation<'connections'> = {
  list: 'अनुरोध और दोस्त',
  section: {
    incoming: 'मिले हुए ({{total}})',
    outgoing: 'भेजे हुए ({{total}})',
    buddies: 'दोस्त ({{total}})',
  },
  empty: 'अभी कोई अनुरोध नहीं है',
  emptyHint: 'जिनसे जान-पहचान करनी हो, उन्हें खोजें और दोस्ती का अनुरोध भेजें।',
  find: 'लोगों को खोजें',
  send: 'दोस्ती का अनुरोध भेजें',
  sendForWard: '{{ward}} की ओर से दोस्ती का अनुरोध भेजें',
  abroad: 'अनुरोध सिर्फ़ अपने देश के लोगों को भेजा जा सकता है।',
  message: 'संदेश भेजें',
  messageName: '{{name}} को संदेश भेजें',
  answer: { accepted: 'स्वीकार करें', declined: 'मना करें', cancelled: 'अनुरोध रद्द करें' },
  answerName: {
    accepted: '{{name}} का अनुरोध स्वीकार करें',
    declined: '{{name}} के अनुरोध के लिए मना करें',
    cancelled: '{{name}} को भेजा अनुरोध रद्द करें',
  },
  end: 'दोस्ती खत्म करें',
  endName: '{{name}} से दोस्ती खत्म करें',
  askEnd: '{{name}} से दोस्ती खत्म करें?',
  endEffect: 'चैट आप दोनों के लिए बंद हो जाएगी। पुराने संदेश पढ़े जा सकेंगे।',
  status: {
    incoming: '{{name}} ने आपको दोस्ती का अनुरोध भेजा है।',
    outgoing: 'अनुरोध भेज दिया गया है। {{name}} के स्वीकार करने पर चैट हो सकेगी।',
    buddies: 'आप और {{name}} दोस्त हैं।',
  },
  wardStatus: {
    incoming: '{{name}} ने {{ward}} को दोस्ती का अनुरोध भेजा है।',
    outgoing: '{{ward}} की ओर से अनुरोध भेज दिया गया है। {{name}} के स्वीकार करने पर चैट हो सकेगी।',
    buddies: '{{ward}} और {{name}} दोस्त हैं।',
  },
  forWard: {
    incoming: '{{ward}} के लिए अनुरोध',
    outgoing: '{{ward}} की ओर से भेजा गया',
    buddies: '{{ward}} से दोस्ती है',
  },
  done: {
    declined: 'आपने {{name}} के अनुरोध के लिए मना कर दिया है।',
    cancelled: 'आपने {{name}} को भेजा अनुरोध रद्द कर दिया है।',
    ended: '{{name}} से दोस्ती खत्म हो गई है।',
  },
  waiting: 'आपका फ़ैसला भेजा जाना बाकी है',
  queued: 'आपका फ़ैसला सहेज लिया गया है। कनेक्शन मिलते ही हम इसे भेज देंगे।',
  requestQueued: 'आपका अनुरोध सहेज लिया गया है। कनेक्शन मिलते ही हम इसे भेज देंगे।',
}
