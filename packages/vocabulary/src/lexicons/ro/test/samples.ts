export const sentences = [
  ['i want water', 'eu vreau apă'],
  ['you no want eat', 'tu nu vrei să mănânci'],
  ['need go toilet', 'am nevoie să merg la toaletă'],
  ['i need help', 'eu am nevoie de ajutor'],
  ['i no like soup cold', 'mie nu îmi place supa rece'],
  ['hurt stomach', 'mă doare burta'],
  ['hurt my head', 'mă doare capul'],
  ['my head hurt', 'capul meu mă doare'],
  ['hurt teeth', 'mă dor dinții'],
  ['i am hungry', 'mie îmi e foame'],
  ['am very tired [obosită]', 'sunt foarte obosită'],
  ['where is my mom', 'unde este mama mea'],
  ['we will play with you', 'noi o să ne jucăm cu tine'],
  ['you can help me please', 'tu poți să mă ajuți te rog'],
  ['sister my is sick', 'sora mea este bolnavă'],
  ['want two apple and a banana', 'vreau două mere și o banană'],
  ['i want my blanket', 'eu vreau pătura mea'],
  ['can you help me', 'poți să mă ajuți'],
  ['he want go home', 'el vrea să meargă acasă'],
  ['she want sit', 'ea vrea să se așeze'],
  ['yesterday i go school', 'ieri eu am mers la școală'],
];

export const loanwords = `secret sex calm doctor accident spasm dentist penis anus deodorant adult
  special real important smoothie restaurant mall cinema hotel taxi bar test plan internet baseball
  puzzle sport concert radio podcast animal weekend august zero pizza vomit`;
