number: 603/3924/X
title: CIPS Level 4 Diploma in Procurement and Supply
body: Chartered Institute of Procurement and Supply
level: "4"
sector: 15
