number: 600/6865/6
title: FDQ Level 2 Diploma In Professional Bakery
body: FDQ Limited
level: "2"
sector: 4
