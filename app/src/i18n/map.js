export default {
  it: {
    label: "Mappa con un segnaposto su: {{place}}",
    labelYou: "Mappa centrata sulla tua posizione approssimativa. Il segnaposto è su: {{place}}",
    thePlace: "il luogo dell’evento",
    showMe: "Centra la mappa sulla mia posizione",
    showPlace: "Centra la mappa sull’evento",
    noPosition: "La tua posizione non è disponibile. Puoi consentirla nelle impostazioni del dispositivo.",
    tooFar: "La tua posizione è fuori da questa mappa, che copre solo l’Italia.",
    streetsCredit: "Strade: {{credit}}",
    overviewCredit: "Mappa schematica · Natural Earth",
  },
  en: {
    label: "Map with a pin on {{place}}",
    labelYou: "Map centred on your approximate position. The pin is on {{place}}",
    thePlace: "the event’s venue",
    showMe: "Centre the map on my position",
    showPlace: "Centre the map on the event",
    noPosition: "Your position is not available. You can allow it in your device’s settings.",
    tooFar: "Your position is off this map, which covers only Italy.",
    streetsCredit: "Streets: {{credit}}",
    overviewCredit: "Outline map · Natural Earth",
  },
};
