console.log(`
Tallybox
  Phone:    install Expo Go, join this computer's network, and scan the QR code that Expo prints
  Browser:  http://localhost:8081 (one tab per profile; the DEV tab loads a demo ledger)
  Server:   http://localhost:8080
`);

export {};
