number: 500/9689/8
title: IMI Level 2 Diploma in Vehicle Accident Repair Body Principles (VRQ)
body: The Institute of the Motor Industry
level: "2"
sector: 4
