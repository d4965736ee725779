import type {emi as english} from '../en/emi';
import type {Translation} from '../Translation';

export const emi: Translation<typeof english> = {
  title: 'EMI कैलकुलेटर',
  summary: 'EMI {{emi}} महीना से शुरू',
  summaryTerms: '{{downPayment}} डाउन, {{rate}}% पर {{months}} महीने',
  price: 'गाड़ी की कीमत',
  onRoadPrice: 'अनुमानित ऑन-रोड कीमत',
  monthlyEmi: 'हर महीने की EMI',
  forYears_one: '{{count}} साल के लिए',
  forYears_other: '{{count}} साल के लिए',
  forMonths: '{{months}} महीनों के लिए',
  invalidInput: 'नीचे के आँकड़े जाँचें',
  principal: 'मूलधन',
  totalInterest: 'कुल ब्याज',
  totalPayable: 'कुल भुगतान',
  chart: 'कुल भुगतान का {{percent}}% ब्याज है',
  slider: '{{label}} स्लाइडर',
  fields: {
    downPayment: 'डाउन पेमेंट',
    principal: 'लोन की रकम',
    annualRate: 'ब्याज दर',
    months: 'अवधि',
  },
  units: {percent: '%', months: 'महीने'},
  values: {percent: '{{value}}%', months: '{{value}} महीने'},
  errors: {
    downPayment: 'डाउन पेमेंट {{min}} से {{max}} के बीच रखें',
    principal: 'लोन की रकम {{min}} से {{max}} के बीच रखें',
    annualRate: 'ब्याज दर {{min}}% से {{max}}% के बीच रखें',
    months: 'अवधि {{min}} से {{max}} पूरे महीनों में लिखें',
  },
  table: {
    title: 'साल-दर-साल भुगतान',
    year: 'साल',
    principal: 'मूलधन',
    interest: 'ब्याज',
    balance: 'बाकी',
  },
};
