number: 610/2226/3
title: T Level Technical Qualification in Legal Services
body: Pearson Education Ltd
level: "3"
sector: 15
