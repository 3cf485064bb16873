console.log(`
Phone:            scan the QR code below with Expo Go, on this computer's network
Browser preview:  http://localhost:8082
`);
