number: 600/3638/2
title: NOCN Level 2 NVQ Diploma in Plant Operations (Construction)
body: NOCN
level: "2"
sector: 5
